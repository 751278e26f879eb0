import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { Button } from '../../components/Button';
import { ChoiceRow } from '../../components/ChoiceRow';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import type { RoutingRule } from '../../domain/browser/routing';
import { formatHostPattern } from '../../domain/browser/routingPattern';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { selectRoutingRules } from '../../redux/routing/routingSlice';
import { deleteRule, saveRule, type RuleFailure } from '../../redux/routing/routingThunks';
import { showToast } from '../../redux/toast/toastSlice';
import { PatternField } from './components/PatternField';

const TARGETS = ['external', 'app'] as const;

export function RoutingRuleEditorScreen({ navigation, route }: ScreenProps<'RoutingRuleEditor'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { ruleId } = route.params;
  const savedRule = useAppSelector(state => selectRoutingRules(state).find(rule => rule.id === ruleId));
  const savedPatternText = savedRule ? formatHostPattern(savedRule.pattern) : '';
  const savedTarget = savedRule?.target ?? 'external';
  const [patternText, setPatternText] = useState(savedPatternText);
  const [target, setTarget] = useState(savedTarget);
  const [failure, setFailure] = useState<RuleFailure>();
  const patternRef = useRef<TextInput>(null);
  const discardGuard = useDiscardGuard(patternText !== savedPatternText || target !== savedTarget);

  function closeEditor() {
    discardGuard.allowLeaving();
    navigation.goBack();
  }

  function changePatternText(text: string) {
    setPatternText(text);
    setFailure(undefined);
  }

  function submitForm() {
    const result = dispatch(saveRule(patternText, target, ruleId));
    if (result.ok) {
      closeEditor();
    } else {
      setFailure(result.error);
      patternRef.current?.focus();
    }
  }

  function deleteWithUndo(rule: RoutingRule) {
    const restoreRule = dispatch(deleteRule(rule));
    dispatch(showToast({ message: t('routing.deleted'), action: { label: t('general.undo'), onPress: restoreRule } }));
    closeEditor();
  }

  return (
    <Screen
      title={t(ruleId ? 'routing.editor.editTitle' : 'routing.editor.addTitle')}
      footer={<Button label={t('general.save')} onPress={submitForm} />}
    >
      <PatternField
        ref={patternRef}
        value={patternText}
        error={failure && t(`routing.failures.${failure}`)}
        autoFocus={!ruleId}
        onChangeText={changePatternText}
      />
      <Section title={t('routing.editor.target')}>
        {TARGETS.map(option => (
          <ChoiceRow
            key={option}
            title={t(`routing.editor.targets.${option}`)}
            subtitle={option === 'app' && t('routing.editor.appTargetHint')}
            isSelected={option === target}
            onPress={() => setTarget(option)}
          />
        ))}
      </Section>
      {savedRule && (
        <Button
          label={t('routing.editor.delete')}
          icon={Trash}
          variant="text"
          color="error"
          onPress={() => deleteWithUndo(savedRule)}
        />
      )}
      {discardGuard.dialog}
    </Screen>
  );
}
