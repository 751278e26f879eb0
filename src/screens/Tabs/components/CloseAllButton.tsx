import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { selectTabs } from '../../../redux/tabs/tabsSlice';
import { closeUnpinnedTabs } from '../../../redux/tabs/tabThunks';

/** Renders nothing unless several tabs are unpinned. */
export function CloseAllButton() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const unpinnedCount = useAppSelector(selectTabs).filter(tab => !tab.pinned).length;
  const [isConfirming, setIsConfirming] = useState(false);

  function closeTabs() {
    setIsConfirming(false);
    dispatch(closeUnpinnedTabs());
  }

  return (
    <>
      {unpinnedCount > 1 && (
        <Button label={t('browser.tabs.closeAll')} variant="outline" onPress={() => setIsConfirming(true)} />
      )}
      {isConfirming && (
        <ConfirmDialog
          title={t('browser.tabs.closeAllTitle', { count: unpinnedCount })}
          message={t('browser.tabs.closeAllMessage')}
          confirmLabel={t('browser.tabs.closeAll')}
          isDestructive
          onConfirm={closeTabs}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
