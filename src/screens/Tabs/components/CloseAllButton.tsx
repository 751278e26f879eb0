import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { selectPage } from '../../../redux/pages/pageSelectors';
import { closeTabsWithUndo } from '../../../redux/tabs/closeTabsWithUndo';
import { selectTabs } from '../../../redux/tabs/tabsSlice';

/** Renders nothing unless several tabs are unpinned. */
export function CloseAllButton() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const unpinnedTabs = useAppSelector(selectTabs).filter(tab => !tab.pinned);
  const hasTypedText = useAppSelector(state => unpinnedTabs.some(tab => selectPage(state, tab.id).hasTypedText));
  const [isConfirming, setIsConfirming] = useState(false);

  function closeTabs() {
    setIsConfirming(false);
    dispatch(closeTabsWithUndo(unpinnedTabs.map(tab => tab.id)));
  }

  return (
    <>
      {unpinnedTabs.length > 1 && (
        <Button label={t('browser.tabs.closeAll')} variant="outline" onPress={() => setIsConfirming(true)} />
      )}
      {isConfirming && (
        <ConfirmDialog
          title={t('browser.tabs.closeAllTitle', { count: unpinnedTabs.length })}
          message={t(hasTypedText ? 'browser.tabs.closeAllTypedTextMessage' : 'browser.tabs.closeAllMessage')}
          confirmLabel={t('browser.tabs.closeAll')}
          isDestructive
          onConfirm={closeTabs}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
