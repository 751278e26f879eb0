import Globe from 'lucide-react-native/icons/globe';
import { useTranslation } from 'react-i18next';
import type { ProfileMerge } from '../../domain/library/planners/planMergeProfiles';
import { useLibraryNames } from '../../hooks/useLibraryNames';
import { useAppSelector } from '../../hooks/useStore';
import { selectProfiles } from '../../redux/library/librarySelectors';
import { MenuSheet } from '../MenuSheet';

interface MergeTargetSheetProps {
  removedProfileId: string;
  onSelect(merge: ProfileMerge): void;
  /** Also called before `onSelect`. */
  onClose(): void;
}

/** Lists the profiles that `removedProfileId` can be merged into. */
export function MergeTargetSheet({ removedProfileId, onSelect, onClose }: MergeTargetSheetProps) {
  const { t } = useTranslation();
  const { getProfileLabel } = useLibraryNames();
  const otherProfiles = useAppSelector(selectProfiles).filter(({ id }) => id !== removedProfileId);
  return (
    <MenuSheet
      title={t('profiles.merge.start')}
      subtitle={getProfileLabel(removedProfileId)}
      items={otherProfiles.map(({ id }) => ({
        icon: Globe,
        label: getProfileLabel(id),
        onPress: () => onSelect({ keptProfileId: id, removedProfileId }),
      }))}
      onClose={onClose}
    />
  );
}
