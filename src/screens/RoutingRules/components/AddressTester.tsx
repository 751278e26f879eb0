import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { TextField } from '../../../components/TextField';
import { findRoutingRule, type RoutingRule } from '../../../domain/browser/routing';
import { completeWebAddress, parseWebUrl } from '../../../domain/url';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { getPatternLabel } from '../../../i18n/routingNames';
import { TargetTile } from './TargetTile';

/** Shows where a typed address would open, without opening it. */
export function AddressTester({ rules }: { rules: readonly RoutingRule[] }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const address = completeWebAddress(text);
  const url = address.ok ? parseWebUrl(address.value) : undefined;
  const hint = t(text === '' ? 'routing.tester.hint' : 'routing.tester.incomplete');
  return (
    <>
      <TextField
        label={t('routing.tester.label')}
        value={text}
        placeholder="mail.example.com"
        hint={url ? undefined : hint}
        isLeftToRight
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        onChangeText={setText}
      />
      {url && <RoutingResult rule={findRoutingRule(rules, url)} />}
    </>
  );
}

function RoutingResult({ rule }: { rule: RoutingRule | undefined }) {
  const { t } = useTranslation();
  const target = rule?.target ?? 'app';
  const title = t(`routing.opensIn.${target}`);
  const reason = rule
    ? t('routing.tester.matchedRule', { pattern: getPatternLabel(rule.pattern) })
    : t('routing.tester.noRule');
  useAnnouncement(title);
  return (
    <Card>
      <ListRow leading={<TargetTile target={target} />} title={title} subtitle={reason} isSelected />
    </Card>
  );
}
