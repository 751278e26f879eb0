import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { DEFAULT_SHORTCUTS, listShortcutActions, type ShortcutAction } from '../../domain/shortcuts/shortcuts';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { changeSettings } from '../../redux/settings/settingsSlice';
import { getShortcutPlatform, selectShortcutOverrides, selectShortcuts } from '../../redux/shortcuts/shortcutSelectors';
import { showToast } from '../../redux/toast/toastSlice';
import { Keycaps } from './components/Keycaps';
import { ShortcutSheet } from './components/ShortcutSheet';
import { listKeyLabels } from './keyLabels';

export function ShortcutsScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const overrides = useAppSelector(selectShortcutOverrides);

  function resetAllShortcuts() {
    const restoreOverrides = () => dispatch(changeSettings({ shortcuts: overrides }));
    dispatch(changeSettings({ shortcuts: {} }));
    dispatch(
      showToast({ message: t('shortcuts.allReset'), action: { label: t('general.undo'), onPress: restoreOverrides } }),
    );
  }

  return (
    <Screen title={t('shortcuts.title')}>
      <AppText color="textMuted">{t('shortcuts.intro')}</AppText>
      <Card>
        {listShortcutActions(getShortcutPlatform()).map(action => (
          <ShortcutRow key={action} action={action} />
        ))}
      </Card>
      {Object.keys(overrides).length > 0 && (
        <Button label={t('shortcuts.resetAll')} icon={RotateCcw} variant="text" onPress={resetAllShortcuts} />
      )}
    </Screen>
  );
}

function ShortcutRow({ action }: { action: ShortcutAction }) {
  const { t } = useTranslation();
  const combo = useAppSelector(state => selectShortcuts(state)[action]);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isChanged = combo !== DEFAULT_SHORTCUTS[getShortcutPlatform()][action];
  return (
    <>
      <ListRow
        title={t(`shortcuts.actions.${action}`)}
        subtitle={isChanged && t(combo ? 'shortcuts.changed' : 'shortcuts.notSet')}
        badge={combo && <Keycaps combo={combo} />}
        accessibilityHint={combo && listKeyLabels(combo).join(' ')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <ShortcutSheet action={action} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
