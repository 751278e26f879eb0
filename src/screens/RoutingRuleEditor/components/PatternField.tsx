import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { SwitchRow } from '../../../components/SwitchRow';
import { TextField, type TextFieldProps } from '../../../components/TextField';
import {
  excludeSubdomains,
  formatHostPattern,
  getPatternKind,
  includeSubdomains,
  parseHostPattern,
} from '../../../domain/browser/routingPattern';
import { getPatternLabel } from '../../../i18n/routingNames';

/** Says what the typed text matches. Its switch adds or removes the leading `*.` of that text. */
export function PatternField(fieldProps: Omit<TextFieldProps, 'label'>) {
  const { t } = useTranslation();
  const result = parseHostPattern(fieldProps.value);
  const pattern = result.ok ? result.value : '';
  const kind = result.ok ? getPatternKind(pattern) : undefined;
  const host = getPatternLabel(kind === 'withSubdomains' ? excludeSubdomains(pattern) : pattern);

  function setSubdomainsIncluded(isIncluded: boolean) {
    fieldProps.onChangeText(formatHostPattern(isIncluded ? includeSubdomains(pattern) : excludeSubdomains(pattern)));
  }

  return (
    <>
      <TextField
        {...fieldProps}
        label={t('routing.editor.site')}
        placeholder="*.example.com"
        hint={kind ? t(`routing.matches.${kind}`, { host }) : t('routing.editor.siteHint')}
        isLeftToRight
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <Card>
        <SwitchRow
          title={t('routing.editor.includeSubdomains')}
          subtitle={t('routing.editor.subdomainExamples')}
          value={kind === 'withSubdomains'}
          isDisabled={kind !== 'exactHost' && kind !== 'withSubdomains'}
          onValueChange={setSubdomainsIncluded}
        />
      </Card>
    </>
  );
}
