import { useNavigation } from '@react-navigation/native';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Settings from 'lucide-react-native/icons/settings';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Workflow from 'lucide-react-native/icons/workflow';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Action } from '../../../components/action';
import { ActionBar } from '../../../components/ActionBar';
import { BottomSheet } from '../../../components/BottomSheet';
import { Card } from '../../../components/Card';
import { EmulationPickerSheet } from '../../../components/emulation/EmulationPickerSheet';
import { ListRow } from '../../../components/ListRow';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { formatNumber } from '../../../i18n/formatting';
import { getTabTitle } from '../../../i18n/tabNames';
import { selectActivePage, selectConnectionSecurity } from '../../../redux/browser/browserSelectors';
import { openPageBrief } from '../../../redux/pageBrief/pageBriefThunks';
import { selectActiveTab, selectTabs } from '../../../redux/tabs/tabsSlice';
import { RADIUS } from '../../../theme/tokens';
import { usePageActions } from '../usePageActions';

export function BrowserMenu({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { navigate } = useNavigation();
  const tab = useAppSelector(selectActiveTab);
  const page = useAppSelector(selectActivePage);
  const security = useAppSelector(selectConnectionSecurity);
  const tabCount = useAppSelector(selectTabs).length;
  const pageActions = usePageActions();
  const [isPickingEmulation, setIsPickingEmulation] = useState(false);
  if (isPickingEmulation) {
    return <EmulationPickerSheet tabId={tab.id} onClose={onClose} />;
  }

  function closeOnPress<Item extends Action>(item: Item): Item {
    return {
      ...item,
      onPress() {
        onClose();
        item.onPress();
      },
    };
  }

  const isBlank = page.url === '';
  const emulateAction = {
    icon: Smartphone,
    label: t('browser.menu.emulate'),
    onPress: () => setIsPickingEmulation(true),
  };
  const destinations = [
    {
      icon: LayoutGrid,
      label: t('browser.tabs.title'),
      value: formatNumber(tabCount),
      onPress: () => navigate('Tabs'),
    },
    { icon: LibraryBig, label: t('library.title'), onPress: () => navigate('Library') },
    { icon: Workflow, label: t('browser.menu.workflows'), onPress: () => navigate('Workflows') },
    { icon: Sparkles, label: t('browser.menu.pageBrief'), onPress: () => dispatch(openPageBrief()) },
    { icon: Settings, label: t('settings.title'), onPress: () => navigate('Settings') },
  ];
  return (
    <BottomSheet
      title={isBlank ? t('browser.menu.title') : getTabTitle(page)}
      subtitle={isBlank ? undefined : t(`browser.connection.${security}`)}
      onClose={onClose}
    >
      {!isBlank && (
        <Card style={styles.pageActions}>
          <ActionBar items={[...pageActions.map(closeOnPress), emulateAction]} />
        </Card>
      )}
      <Card>
        {destinations.map(closeOnPress).map(({ label, ...rowProps }) => (
          <ListRow key={label} title={label} hasChevron {...rowProps} />
        ))}
      </Card>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  pageActions: { borderRadius: RADIUS.pill },
});
