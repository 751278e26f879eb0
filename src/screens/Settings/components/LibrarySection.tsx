import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';

export function LibrarySection() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <Section title={t('settings.library')}>
      <ListRow icon={Download} title={t('settings.import')} hasChevron onPress={() => navigate('Import')} />
      <ListRow icon={Share} title={t('settings.export')} hasChevron onPress={() => navigate('Export')} />
      <ListRow
        icon={Trash2}
        title={t('settings.recentlyDeleted')}
        hasChevron
        onPress={() => navigate('RecentlyDeleted')}
      />
    </Section>
  );
}
