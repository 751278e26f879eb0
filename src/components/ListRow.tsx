import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { View, type AccessibilityProps } from 'react-native';
import { useStyles } from '../theme/useStyles';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { createStyles } from './ListRow.styles';
import { LayerPressable } from './overlay/LayerPressable';
import type { RowPosition } from './rowPosition';

interface RowContentProps {
  title: ReactNode;
  subtitle?: ReactNode;
  /** Shown in an `IconTile`, after `leading`. */
  icon?: LucideIcon;
  leading?: ReactNode;
  value?: string;
  /** A non-interactive element, such as a `Chip`. */
  badge?: ReactNode;
  hasChevron?: boolean;
  isDestructive?: boolean;
  /** Truncates `title` and `subtitle`, which otherwise wrap. */
  isSingleLine?: boolean;
  /** Overrides `isSingleLine` for `title`. */
  maxTitleLineCount?: number;
}

export interface ListRowProps extends RowContentProps, AccessibilityProps {
  /** A control beside the pressable area, so that screen readers reach it separately. */
  trailing?: ReactNode;
  isSelected?: boolean;
  isChecked?: boolean;
  isDisabled?: boolean;
  /** Makes the row draw its part of a card. Omit it inside a `Card`. */
  position?: RowPosition;
  /** A fixed height, for a list that scrolls to rows it has not rendered. */
  height?: number;
  onPress?: () => void;
  onLongPress?: () => void;
}

export function ListRow(props: ListRowProps) {
  const { title, subtitle, value, trailing, isSelected, isChecked, isDisabled, position, onPress, onLongPress } = props;
  const styles = useStyles(createStyles);
  const [isPressed, setIsPressed] = useState(false);
  const mainStyle = [styles.main, Boolean(trailing) && styles.mainBeforeTrailing, isDisabled && styles.disabled];
  return (
    <View
      style={[
        styles.row,
        { height: props.height },
        position && styles[position],
        isSelected && styles.selected,
        isPressed && styles.pressed,
      ]}
    >
      {onPress || onLongPress ? (
        <LayerPressable
          role={props.role ?? 'button'}
          aria-label={props.accessibilityLabel ?? joinStrings([title])}
          aria-checked={isChecked}
          aria-selected={isChecked === undefined ? isSelected : undefined}
          aria-expanded={props['aria-expanded']}
          accessibilityHint={props.accessibilityHint ?? joinStrings([subtitle, value])}
          accessibilityActions={props.accessibilityActions}
          onAccessibilityAction={props.onAccessibilityAction}
          disabled={isDisabled}
          onPress={() => onPress?.()}
          onLongPress={onLongPress}
          onPressIn={() => setIsPressed(true)}
          onPressOut={() => setIsPressed(false)}
          style={mainStyle}
        >
          <RowContent {...props} />
        </LayerPressable>
      ) : (
        <View accessible aria-label={props.accessibilityLabel} style={mainStyle}>
          <RowContent {...props} />
        </View>
      )}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

function RowContent({
  title,
  subtitle,
  icon,
  leading,
  value,
  badge,
  hasChevron,
  isDestructive,
  isSingleLine,
  maxTitleLineCount,
}: RowContentProps) {
  const styles = useStyles(createStyles);
  const numberOfLines = isSingleLine ? 1 : undefined;
  return (
    <>
      {leading}
      {icon && <IconTile icon={icon} tone={isDestructive ? 'error' : 'accent'} />}
      <View style={styles.texts}>
        <AppText
          variant="label"
          color={isDestructive ? 'error' : 'text'}
          numberOfLines={maxTitleLineCount ?? numberOfLines}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="secondary" color="textMuted" numberOfLines={numberOfLines}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {value ? (
        <AppText color="textMuted" numberOfLines={1} style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {badge}
      {hasChevron && <Icon icon={ChevronRight} size={18} color="textMuted" />}
    </>
  );
}

function joinStrings(nodes: readonly ReactNode[]): string | undefined {
  return nodes.filter(node => typeof node === 'string').join(', ') || undefined;
}
