import Folder from 'lucide-react-native/icons/folder';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { FolderTreeSheet } from '../../../components/library/FolderTreeSheet';
import { ListRow } from '../../../components/ListRow';
import type { FolderLocation } from '../../../domain/library/records';
import { useLibraryNames } from '../../../hooks/useLibraryNames';
import { joinDetails } from '../../../i18n/bidi';

interface FolderFieldProps {
  location: FolderLocation;
  onChange(location: FolderLocation): void;
}

export function FolderField({ location, onChange }: FolderFieldProps) {
  const { t } = useTranslation();
  const { getLocationName, getLocationPath, getProfileSourceName } = useLibraryNames();
  const [isChoosing, setIsChoosing] = useState(false);
  const label = t('library.editor.folder');
  return (
    <View>
      <AppText aria-hidden variant="secondaryStrong" color="textMuted" style={styles.label}>
        {label}
      </AppText>
      <Card>
        <ListRow
          icon={Folder}
          title={getLocationName(location)}
          subtitle={location.folderId === null ? getProfileSourceName(location.profileId) : getLocationPath(location)}
          accessibilityLabel={joinDetails([label, getLocationName(location)])}
          isSingleLine
          hasChevron
          onPress={() => setIsChoosing(true)}
        />
      </Card>
      {isChoosing && (
        <FolderTreeSheet
          title={t('library.editor.chooseFolder')}
          currentLocation={location}
          confirmLabel={t('library.editor.useFolder')}
          onSelect={onChange}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: 4, paddingBottom: 6 },
});
