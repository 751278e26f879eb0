import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { MAX_EMULATION_NAME_LENGTH } from '../../domain/browser/emulation';
import { findItem } from '../../domain/versionedList';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { requestTabEmulation } from '../../redux/browser/browserThunks';
import { selectCustomEmulations } from '../../redux/emulations/emulationsSlice';
import { deleteEmulation, guardEmulatingTabs, saveEmulation } from '../../redux/emulations/emulationThunks';
import { createId } from '../../services/createId';
import { UserAgentField } from './components/UserAgentField';
import { useEmulationForm } from './useEmulationForm';

export function EmulationEditorScreen({ navigation, route: { params } }: ScreenProps<'EmulationEditor'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  // A new emulation has its id from the start, so that a double tap on Save adds it once.
  const [emulationId] = useState(() => params.emulationId ?? createId());
  const savedEmulation = useAppSelector(state => findItem(selectCustomEmulations(state), emulationId));
  const { values, hasUnsavedEdits, needsReload, getFieldProps, showErrors } = useEmulationForm(savedEmulation);
  const discardGuard = useDiscardGuard(hasUnsavedEdits);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const isEditing = params.emulationId !== undefined;

  function closeEditor() {
    discardGuard.allowLeaving();
    navigation.goBack();
  }

  function saveForm() {
    const result = dispatch(saveEmulation(emulationId, values));
    if (!result.ok) {
      showErrors(result.error);
      return;
    }
    if (params.tabId) {
      dispatch(requestTabEmulation(params.tabId, emulationId));
    }
    closeEditor();
  }

  function submitForm() {
    if (needsReload) {
      dispatch(guardEmulatingTabs(emulationId, saveForm));
    } else {
      saveForm();
    }
  }

  function confirmDelete() {
    dispatch(deleteEmulation(emulationId));
    closeEditor();
  }

  return (
    <Screen
      title={t(isEditing ? 'emulations.editor.editTitle' : 'emulations.editor.addTitle')}
      footer={<Button label={t('general.save')} onPress={submitForm} />}
    >
      <TextField
        {...getFieldProps('name', 'width')}
        placeholder={t('emulations.editor.namePlaceholder')}
        maxLength={MAX_EMULATION_NAME_LENGTH}
        autoFocus={!isEditing}
      />
      <View style={styles.sizeRow}>
        <View style={styles.sizeField}>
          <TextField {...getFieldProps('width', 'height')} inputMode="numeric" />
        </View>
        <View style={styles.sizeField}>
          <TextField {...getFieldProps('height', 'userAgent')} inputMode="numeric" />
        </View>
      </View>
      <UserAgentField {...getFieldProps('userAgent')} />
      {isEditing && savedEmulation && (
        <Button
          label={t('emulations.editor.delete')}
          icon={Trash}
          variant="text"
          color="error"
          onPress={() => dispatch(guardEmulatingTabs(emulationId, () => setIsConfirmingDelete(true)))}
        />
      )}
      {isConfirmingDelete && savedEmulation && (
        <ConfirmDialog
          icon={Trash}
          title={t('emulations.deleteTitle', { name: savedEmulation.name })}
          message={t('emulations.deleteMessage')}
          confirmLabel={t('general.delete')}
          isDestructive
          onConfirm={confirmDelete}
          onCancel={() => setIsConfirmingDelete(false)}
        />
      )}
      {discardGuard.dialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sizeRow: { flexDirection: 'row', gap: 10 },
  sizeField: { flex: 1 },
});
