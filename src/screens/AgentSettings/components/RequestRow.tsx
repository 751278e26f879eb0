import dayjs from 'dayjs';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components/Chip';
import { ListRow } from '../../../components/ListRow';
import type { RowPosition } from '../../../components/rowPosition';
import { getOutcome, type AgentRequest, type RequestOutcome } from '../../../domain/agent/requestLog';
import { joinDetails } from '../../../i18n/bidi';
import { formatDate, formatTime } from '../../../i18n/formatting';
import type { Tone } from '../../../theme/tones';

const OUTCOME_TONES: Record<RequestOutcome, Tone> = { allowed: 'accent', denied: 'warning', rejected: 'error' };

interface RequestRowProps {
  request: AgentRequest;
  position: RowPosition;
}

export const RequestRow = memo(function RequestRowContent({ request, position }: RequestRowProps) {
  const { t } = useTranslation();
  const { at, method, result, count } = request;
  const outcome = getOutcome(result);
  const reason = result === 'allowed' ? '' : t(`agent.log.reasons.${result}`);
  const details = [
    dayjs().isSame(at, 'day') ? '' : formatDate(at),
    formatTime(at),
    method ? reason : '',
    count > 1 ? t('agent.log.repeatCount', { count }) : '',
  ];
  return (
    <ListRow
      title={method ? t(`agent.log.methods.${method}`) : reason}
      subtitle={joinDetails(details)}
      badge={<Chip label={t(`agent.log.outcomes.${outcome}`)} tone={OUTCOME_TONES[outcome]} />}
      position={position}
    />
  );
});
