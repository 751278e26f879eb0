import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { assignShortcut, DEFAULT_SHORTCUTS, type ShortcutAction } from '../../../domain/shortcuts/shortcuts';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { changeSettings } from '../../../redux/settings/settingsSlice';
import {
  getShortcutPlatform,
  selectShortcutOverrides,
  selectShortcuts,
} from '../../../redux/shortcuts/shortcutSelectors';
import { ComboRecorder } from './ComboRecorder';
import { KeyPicker } from './KeyPicker';

export function ShortcutSheet({ action, onClose }: { action: ShortcutAction; onClose(): void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const platform = getShortcutPlatform();
  const overrides = useAppSelector(selectShortcutOverrides);
  const shortcuts = useAppSelector(selectShortcuts);
  const defaultCombo = DEFAULT_SHORTCUTS[platform][action] ?? '';
  const [combo, setCombo] = useState(shortcuts[action] ?? defaultCombo);
  const assignment = assignShortcut(overrides, platform, action, combo);

  /** A refused combo stays in the sheet, which then shows the reason. */
  function saveCombo(nextCombo: string) {
    const result = assignShortcut(overrides, platform, action, nextCombo);
    setCombo(nextCombo);
    if (result.ok) {
      dispatch(changeSettings({ shortcuts: result.value }));
      onClose();
    }
  }

  return (
    <BottomSheet
      title={t(`shortcuts.actions.${action}`)}
      subtitle={t('shortcuts.instructions')}
      footer={
        <>
          <ComboRecorder combo={combo} failure={assignment.ok ? undefined : assignment.error} onChange={setCombo} />
          <ButtonRow>
            <Button
              label={t('shortcuts.reset')}
              variant="outline"
              isDisabled={combo === defaultCombo}
              onPress={() => saveCombo(defaultCombo)}
            />
            <Button label={t('general.save')} isDisabled={!assignment.ok} onPress={() => saveCombo(combo)} />
          </ButtonRow>
        </>
      }
      onClose={onClose}
    >
      <KeyPicker combo={combo} onChange={setCombo} />
    </BottomSheet>
  );
}
