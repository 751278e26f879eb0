import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { getDisplayHost } from '../../domain/url';
import { COMPACT_MAX_FONT_SCALE } from '../../theme/tokens';
import { AppText } from '../AppText';

/** Shows the host of `url` on one line. A long host loses its start, because its end names the site's owner. */
export function HostText({ url, style, ...textProps }: { url: string } & ComponentProps<typeof AppText>) {
  return (
    <AppText
      testID="host"
      numberOfLines={1}
      ellipsizeMode="head"
      maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      style={[styles.host, style]}
      {...textProps}
    >
      {getDisplayHost(url)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  host: { flexShrink: 1 },
});
