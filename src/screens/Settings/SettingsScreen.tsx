import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { AboutSection } from './components/AboutSection';
import { AccountSection } from './components/AccountSection';
import { GeneralSection } from './components/GeneralSection';
import { LibrarySection } from './components/LibrarySection';
import { ProSection } from './components/ProSection';
import { QuickAccessSection } from './components/QuickAccessSection';

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.title')}>
      <AccountSection />
      <ProSection />
      <QuickAccessSection />
      <LibrarySection />
      <GeneralSection />
      <AboutSection />
    </Screen>
  );
}
