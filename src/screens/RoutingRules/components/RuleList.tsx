import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { SectionTitle } from '../../../components/SectionTitle';
import { SortableList } from '../../../components/SortableList';
import type { RoutingRule } from '../../../domain/browser/routing';
import { useAppDispatch } from '../../../hooks/useStore';
import { getPatternLabel } from '../../../i18n/routingNames';
import { ruleMoved } from '../../../redux/routing/routingSlice';
import { TargetTile } from './TargetTile';

export function RuleList({ rules, onEdit }: { rules: RoutingRule[]; onEdit(ruleId: string): void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <View>
      <SectionTitle title={t('routing.rules')} />
      <SortableList
        items={rules}
        getItemName={rule => getPatternLabel(rule.pattern)}
        renderItem={(rule, _index, handle) => (
          <Card>
            <ListRow
              leading={<TargetTile target={rule.target} />}
              title={getPatternLabel(rule.pattern)}
              subtitle={t(`routing.opensIn.${rule.target}`)}
              trailing={rules.length > 1 && handle}
              onPress={() => onEdit(rule.id)}
            />
          </Card>
        )}
        onMove={(fromIndex, toIndex) =>
          dispatch(ruleMoved({ ruleId: rules[fromIndex].id, targetRuleId: rules[toIndex].id }))
        }
      />
      <AppText variant="secondary" color="textMuted" style={styles.footnote}>
        {t('routing.footnote')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: 4, paddingTop: 10 },
});
