import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { EmptyLibrary } from './components/EmptyLibrary';
import { HeaderActions } from './components/HeaderActions';

export function LibraryScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('library.title')} actions={<HeaderActions />}>
      <EmptyLibrary />
    </Screen>
  );
}
