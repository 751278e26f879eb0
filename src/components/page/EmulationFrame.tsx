import { useState, type PropsWithChildren } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useAppSelector } from '../../hooks/useStore';
import { selectTabEmulation } from '../../redux/pages/pageSelectors';
import type { Theme } from '../../theme/theme';
import { useStyles } from '../../theme/useStyles';
import { EmulationChip } from './EmulationChip';

interface Size {
  readonly width: number;
  readonly height: number;
}

/** Gives `children` the tab's emulated size, scaled to fit, or else the whole area. It never remounts them. */
export function EmulationFrame({ tabId, children }: PropsWithChildren<{ tabId: string }>) {
  const styles = useStyles(createStyles);
  const emulation = useAppSelector(state => selectTabEmulation(state, tabId));
  const [area, setArea] = useState<Size | null>(null);
  return (
    <View collapsable={false} style={[styles.fill, emulation && styles.backdrop]}>
      {emulation && <EmulationChip tabId={tabId} emulation={emulation} />}
      <View collapsable={false} style={styles.area} onLayout={event => setArea(event.nativeEvent.layout)}>
        <View
          collapsable={false}
          style={emulation ? getScaledStyle(emulation, area ?? emulation) : StyleSheet.absoluteFill}
        >
          {children}
        </View>
      </View>
    </View>
  );
}

function getScaledStyle({ width, height }: Size, area: Size): ViewStyle {
  const scale = Math.min(1, area.width / width, area.height / height);
  return { position: 'absolute', top: 0, width, height, transformOrigin: 'top', transform: [{ scale }] };
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    fill: { flex: 1 },
    backdrop: { paddingHorizontal: 8, paddingBottom: 8, backgroundColor: colors.neutralContainer },
    area: { flex: 1, alignItems: 'center' },
  });
}
