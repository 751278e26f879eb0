import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Chip } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { FREE_TAB_LIMIT } from '../../domain/tier';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useShowBrowser } from '../../hooks/useShowBrowser';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectIsPro } from '../../redux/entitlement/entitlementSlice';
import { selectTabs } from '../../redux/tabs/tabsSlice';
import { addTab, requestTabReorder } from '../../redux/tabs/tabThunks';
import { CloseAllButton } from './components/CloseAllButton';
import { TabGrid } from './components/TabGrid';

export function TabsScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showBrowser = useShowBrowser();
  const tabs = useAppSelector(selectTabs);
  const [isReordering, setIsReordering] = useState(false);
  const startReordering = useCallback(() => setIsReordering(dispatch(requestTabReorder())), [dispatch]);
  useHardwareBack(() => setIsReordering(false), isReordering);

  function openBlankTab() {
    if (dispatch(addTab()).ok) {
      showBrowser();
    }
  }

  const actions = (
    <>
      <TabCountChip tabCount={tabs.length} />
      {tabs.length > 1 && !isReordering && (
        <IconButton icon={ArrowLeftRight} label={t('browser.tabs.reorder')} onPress={startReordering} />
      )}
    </>
  );
  const footer = isReordering ? (
    <>
      <AppText variant="secondary" color="textMuted" isCentered>
        {t('browser.tabs.reorderHint')}
      </AppText>
      <Button label={t('general.done')} onPress={() => setIsReordering(false)} />
    </>
  ) : (
    <ButtonRow>
      <CloseAllButton />
      <Button label={t('browser.newTab')} icon={Plus} onPress={openBlankTab} />
    </ButtonRow>
  );
  return (
    <Screen title={t('browser.tabs.title')} actions={actions} footer={footer} isScrollable={false}>
      <TabGrid tabs={tabs} isReordering={isReordering} onStartReordering={startReordering} />
    </Screen>
  );
}

function TabCountChip({ tabCount }: { tabCount: number }) {
  const { t } = useTranslation();
  return useAppSelector(selectIsPro) ? (
    <Chip tone="neutral" label={t('browser.tabs.count', { count: tabCount })} />
  ) : (
    <Chip
      tone={tabCount < FREE_TAB_LIMIT ? 'neutral' : 'warning'}
      label={t('browser.tabs.countOfLimit', { total: tabCount, limit: FREE_TAB_LIMIT })}
    />
  );
}
