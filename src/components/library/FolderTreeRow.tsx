import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Folder from 'lucide-react-native/icons/folder';
import Globe from 'lucide-react-native/icons/globe';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import type { FolderRow } from '../../domain/library/folderRows';
import { countBookmarks } from '../../domain/library/tree';
import { useLibraryNames } from '../../hooks/useLibraryNames';
import { useAppSelector } from '../../hooks/useStore';
import { joinDetails } from '../../i18n/bidi';
import { formatNumber } from '../../i18n/formatting';
import { selectLibrary } from '../../redux/library/librarySelectors';
import { SIZE, SPACING } from '../../theme/tokens';
import { useStyles } from '../../theme/useStyles';
import { AppText } from '../AppText';
import { CheckMark } from '../CheckMark';
import { HighlightedText } from '../HighlightedText';
import { Icon } from '../Icon';
import { createStyles as createListRowStyles } from '../ListRow.styles';
import { LayerPressable } from '../overlay/LayerPressable';
import type { RowPosition } from '../rowPosition';
import { Touchable } from '../Touchable';
import { getMaxIndentDepth, getRowHeight, INDENT_WIDTH, styles } from './FolderTreeRow.styles';
import type { FolderTree } from './useFolderTree';

interface FolderTreeRowProps {
  tree: FolderTree;
  row: FolderRow;
  position: RowPosition;
  role: 'button' | 'radio';
  isSelected: boolean;
  onPress(): void;
}

export function FolderTreeRow({ tree, row, position, role, isSelected, onPress }: FolderTreeRowProps) {
  const { t } = useTranslation();
  const names = useLibraryNames();
  const rowStyles = useStyles(createListRowStyles);
  const { width, fontScale } = useWindowDimensions();
  const count = useAppSelector(state => countBookmarks(selectLibrary(state), row.location));
  const [isPressed, setIsPressed] = useState(false);

  const name = names.getLocationName(row.location);
  const maxIndentDepth = getMaxIndentDepth(width);
  const toggleWidth = SIZE.touchTarget + Math.min(row.depth, maxIndentDepth) * INDENT_WIDTH;
  const hasToggle = row.hasSubfolders && !tree.isSearching;
  const isExpanded = tree.expandedIds.has(row.id);
  const isDisabled = !tree.isSelectable(row.location);
  const subtitle = getSubtitle();

  function getSubtitle(): string {
    if (!row.parent) {
      return names.getProfileSourceName(row.location.profileId);
    }
    if (tree.movedIds.has(row.id)) {
      return t('folderTree.beingMoved');
    }
    if (tree.isSearching) {
      return names.getLocationPath(row.parent);
    }
    // Beyond `maxIndentDepth` the indentation no longer shows which folder is the parent.
    return row.depth > maxIndentDepth ? t('folderTree.inFolder', { name: names.getLocationName(row.parent) }) : '';
  }

  return (
    <View
      style={[
        rowStyles.row,
        rowStyles[position],
        isSelected && rowStyles.selected,
        isPressed && rowStyles.pressed,
        { height: getRowHeight(fontScale) },
      ]}
    >
      {hasToggle && (
        <Touchable
          aria-label={t(isExpanded ? 'folderTree.collapse' : 'folderTree.expand', { name })}
          aria-expanded={isExpanded}
          onPress={() => tree.toggleRow(row.id)}
          style={[styles.toggle, { width: toggleWidth }]}
        >
          <Icon icon={isExpanded ? ChevronDown : ChevronRight} size={18} color="textMuted" />
        </Touchable>
      )}
      <LayerPressable
        role={role}
        aria-label={name}
        aria-checked={role === 'radio' ? isSelected : undefined}
        aria-selected={role === 'button' ? isSelected : undefined}
        accessibilityHint={joinDetails([subtitle, t('general.bookmarkCount', { count })])}
        disabled={isDisabled}
        onPress={onPress}
        onPressIn={() => setIsPressed(true)}
        onPressOut={() => setIsPressed(false)}
        style={[
          styles.main,
          !hasToggle && { paddingStart: tree.isSearching ? SPACING.cardPadding : toggleWidth },
          isDisabled && rowStyles.disabled,
        ]}
      >
        {role === 'radio' && isSelected ? (
          <CheckMark isChecked />
        ) : (
          <Icon icon={row.parent ? Folder : Globe} size={22} color="accent" />
        )}
        <View style={rowStyles.texts}>
          <AppText variant="label" numberOfLines={subtitle ? 1 : 2}>
            <HighlightedText text={name} words={tree.words} />
          </AppText>
          {subtitle ? (
            <AppText variant="secondary" color="textMuted" numberOfLines={1} ellipsizeMode="middle">
              {subtitle}
            </AppText>
          ) : null}
        </View>
        <AppText variant="secondary" color="textMuted">
          {formatNumber(count)}
        </AppText>
      </LayerPressable>
    </View>
  );
}
