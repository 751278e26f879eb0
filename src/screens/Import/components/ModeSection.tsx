import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChoiceRow } from '../../../components/ChoiceRow';
import { Section } from '../../../components/Section';
import type { ImportMode } from '../../../domain/libraryImport/importPlan';

interface ModeSectionProps {
  mode: ImportMode;
  canReplace: boolean;
  onChange(mode: ImportMode): void;
}

export function ModeSection({ mode, canReplace, onChange }: ModeSectionProps) {
  const { t } = useTranslation();
  return (
    <Section title={t('importExport.import.mode')}>
      <View role="radiogroup" aria-label={t('importExport.import.mode')}>
        <ChoiceRow
          title={t('importExport.import.add')}
          subtitle={t('importExport.import.addHint')}
          isSelected={mode === 'add'}
          onPress={() => onChange('add')}
        />
        <ChoiceRow
          title={t('importExport.import.replace')}
          subtitle={t(canReplace ? 'importExport.import.replaceHint' : 'importExport.import.replaceUnavailable')}
          isSelected={mode === 'replace'}
          isDisabled={!canReplace}
          onPress={() => onChange('replace')}
        />
      </View>
    </Section>
  );
}
