import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { AboutSection } from './components/AboutSection';
import { AccountSection } from './components/AccountSection';
import { AutomationSection } from './components/AutomationSection';
import { BrowsingSection } from './components/BrowsingSection';
import { GeneralSection } from './components/GeneralSection';
import { LibrarySection } from './components/LibrarySection';
import { PrivacySection } from './components/PrivacySection';
import { ProSection } from './components/ProSection';
import { QuickAccessSection } from './components/QuickAccessSection';

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.title')}>
      <AccountSection />
      <ProSection />
      <BrowsingSection />
      <PrivacySection />
      <QuickAccessSection />
      <AutomationSection />
      <LibrarySection />
      <GeneralSection />
      <AboutSection />
    </Screen>
  );
}
