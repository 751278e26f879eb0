import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import LibraryBig from 'lucide-react-native/icons/library-big';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';

export function EmptyLibrary() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState icon={LibraryBig} title={t('library.empty.title')} message={t('library.empty.message')}>
      <Button label={t('library.empty.import')} icon={Download} onPress={() => navigation.navigate('Import')} />
      <Button
        label={t('library.empty.add')}
        variant="outline"
        onPress={() => navigation.navigate('BookmarkEditor', {})}
      />
    </EmptyState>
  );
}
