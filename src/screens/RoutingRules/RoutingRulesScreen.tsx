import Plus from 'lucide-react-native/icons/plus';
import Split from 'lucide-react-native/icons/split';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { selectRoutingRules } from '../../redux/routing/routingSlice';
import { AddressTester } from './components/AddressTester';
import { RuleList } from './components/RuleList';

export function RoutingRulesScreen({ navigation }: ScreenProps<'RoutingRules'>) {
  const { t } = useTranslation();
  const rules = useAppSelector(selectRoutingRules);
  const openEditor = (ruleId?: string) => navigation.navigate('RoutingRuleEditor', { ruleId });
  const addButton = <Button label={t('routing.add')} icon={Plus} onPress={openEditor} />;

  if (rules.length === 0) {
    return (
      <Screen title={t('routing.title')}>
        <EmptyState icon={Split} title={t('routing.emptyTitle')} message={t('routing.emptyMessage')}>
          {addButton}
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen title={t('routing.title')} footer={addButton}>
      <AddressTester rules={rules} />
      <RuleList rules={rules} onEdit={openEditor} />
    </Screen>
  );
}
