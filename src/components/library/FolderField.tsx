import Folder from 'lucide-react-native/icons/folder';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { FolderLocation } from '../../domain/library/records';
import { useLibraryNames } from '../../hooks/useLibraryNames';
import { joinDetails } from '../../i18n/bidi';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { FolderTreeSheet } from './FolderTreeSheet';

interface FolderFieldProps {
  location: FolderLocation | undefined;
  /** Shown while there is no `location`. */
  placeholder?: string;
  onChange(location: FolderLocation): void;
}

export function FolderField({ location, placeholder = '', onChange }: FolderFieldProps) {
  const { t } = useTranslation();
  const { getLocationName, getLocationPath, getProfileSourceName } = useLibraryNames();
  const [isChoosing, setIsChoosing] = useState(false);
  const label = t('library.editor.folder');
  const name = location ? getLocationName(location) : placeholder;
  return (
    <View>
      <AppText aria-hidden variant="secondaryStrong" color="textMuted" style={styles.label}>
        {label}
      </AppText>
      <Card>
        <ListRow
          icon={Folder}
          title={name}
          subtitle={
            location &&
            (location.folderId === null ? getProfileSourceName(location.profileId) : getLocationPath(location))
          }
          accessibilityLabel={joinDetails([label, name])}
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
