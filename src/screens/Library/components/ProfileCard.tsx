import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Globe from 'lucide-react-native/icons/globe';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { ProfilePickerSheet } from '../../../components/library/ProfilePickerSheet';
import { SyncStatusChip } from '../../../components/sync/SyncStatusChip';
import { Touchable } from '../../../components/Touchable';
import { getRootLocation } from '../../../domain/library/profiles';
import { countBookmarks } from '../../../domain/library/tree';
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow';
import { useLibraryNames } from '../../../hooks/useLibraryNames';
import { useAppSelector } from '../../../hooks/useStore';
import { joinDetails } from '../../../i18n/bidi';
import { selectLibrary } from '../../../redux/library/librarySelectors';
import { SIZE, SPACING } from '../../../theme/tokens';

/** Names the current profile, and opens the profile picker. */
export function ProfileCard({ profileId }: { profileId: string }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowWindow();
  const names = useLibraryNames();
  const count = useAppSelector(state => countBookmarks(selectLibrary(state), getRootLocation(profileId)));
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const name = names.getProfileName(profileId);
  const details = [names.getProfileSourceName(profileId), t('general.bookmarkCount', { count })];
  return (
    <Card>
      <View style={styles.row}>
        <Touchable
          aria-label={joinDetails([name, ...details, t('library.switchProfile')])}
          onPress={() => setIsPickerOpen(true)}
          style={styles.button}
        >
          {!isNarrow && <IconTile icon={Globe} />}
          <View style={styles.text}>
            <View style={styles.name}>
              <AppText variant="label" numberOfLines={1} style={styles.text}>
                {name}
              </AppText>
              <Icon icon={ChevronDown} size={18} />
            </View>
            <AppText variant="secondary" color="textMuted" numberOfLines={1}>
              {joinDetails(details)}
            </AppText>
          </View>
        </Touchable>
        <SyncStatusChip />
      </View>
      {isPickerOpen && <ProfilePickerSheet onClose={() => setIsPickerOpen(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 4, paddingStart: SPACING.cardPadding, paddingEnd: 12 },
  button: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: SIZE.row, paddingVertical: 10 },
  name: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  text: { flexShrink: 1 },
});
