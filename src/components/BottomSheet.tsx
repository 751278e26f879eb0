import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { SlideOutDown } from 'react-native-reanimated';
import { TRANSITION_MS } from '../theme/tokens';
import { useStyles } from '../theme/useStyles';
import { AppText } from './AppText';
import { createStyles } from './BottomSheet.styles';
import { useSafePadding } from './KeyboardSafeArea';
import { Overlay } from './overlay/Overlay';
import { useSheetDrag } from './overlay/useSheetDrag';
import { Touchable } from './Touchable';

const LIST_SHEET_HEIGHT_RATIO = 0.78;
const SLIDE_OUT = SlideOutDown.duration(TRANSITION_MS);
const HANDLE_HIT_SLOP = { bottom: 20 };

interface BottomSheetProps {
  title: string;
  subtitle?: string;
  headerLeading?: ReactNode;
  headerAction?: ReactNode;
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
  /** If `false`, the sheet has a fixed height that `children` fill without a gutter, as a virtualized list needs. */
  isScrollable?: boolean;
  onClose(): void;
  children: ReactNode;
}

/** Open while mounted. */
export function BottomSheet(props: BottomSheetProps) {
  return (
    <Overlay title={props.title} onClose={props.onClose}>
      <SheetPanel {...props} />
    </Overlay>
  );
}

function SheetPanel({
  title,
  subtitle,
  headerLeading,
  headerAction,
  footer,
  isScrollable = true,
  onClose,
  children,
}: BottomSheetProps) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { paddingBottom, ...containerPadding } = useSafePadding();
  const { height: windowHeight } = useWindowDimensions();
  const { gesture, slideStyle } = useSheetDrag(onClose);
  const height = isScrollable ? undefined : windowHeight * LIST_SHEET_HEIGHT_RATIO;
  return (
    <View style={[styles.container, containerPadding]}>
      <Animated.View exiting={SLIDE_OUT} style={styles.bounds}>
        <Animated.View role="dialog" aria-label={title} style={[styles.sheet, { height, paddingBottom }, slideStyle]}>
          <GestureDetector gesture={gesture}>
            <View collapsable={false}>
              <Touchable
                aria-label={t('general.close')}
                hitSlop={HANDLE_HIT_SLOP}
                onPress={onClose}
                style={styles.handleButton}
              >
                <View style={styles.handle} />
              </Touchable>
              <View style={styles.header}>
                {headerLeading}
                <View style={styles.fill}>
                  <AppText role="heading" variant="sheetTitle" numberOfLines={2}>
                    {title}
                  </AppText>
                  {subtitle ? (
                    <AppText variant="secondary" color="textMuted" numberOfLines={2}>
                      {subtitle}
                    </AppText>
                  ) : null}
                </View>
                {headerAction}
              </View>
            </View>
          </GestureDetector>
          {isScrollable ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              style={styles.scrollView}
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={styles.fill}>{children}</View>
          )}
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Animated.View>
      </Animated.View>
    </View>
  );
}
