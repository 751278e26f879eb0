import Copy from 'lucide-react-native/icons/copy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { ChoiceSheet } from '../../../components/ChoiceSheet';
import { TextField, type TextFieldProps } from '../../../components/TextField';
import { PRESET_EMULATIONS } from '../../../domain/browser/emulation';
import { getEmulationName } from '../../../i18n/emulationNames';

/** A user agent is too long to type on a phone, so that of a preset can be copied into the field. */
export function UserAgentField(fieldProps: TextFieldProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const copyLabel = t('emulations.editor.copyUserAgent');
  return (
    <>
      <TextField
        {...fieldProps}
        hint={t('emulations.editor.userAgentHint')}
        multiline
        isLeftToRight
        autoCapitalize="none"
        autoCorrect={false}
        style={styles.input}
      />
      <Button label={copyLabel} icon={Copy} variant="tonal" onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <ChoiceSheet
          title={copyLabel}
          options={PRESET_EMULATIONS.map(preset => ({
            value: preset.userAgent,
            label: getEmulationName(preset),
            subtitle: preset.userAgent,
          }))}
          value={fieldProps.value}
          onChange={fieldProps.onChangeText}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 108, textAlignVertical: 'top' },
});
