import { useTranslation } from 'react-i18next';
import type { Run } from '../../domain/workflows/run';
import { ListRow } from '../ListRow';
import { ApprovalDialog } from '../prompts/ApprovalDialog';
import { STEP_ICONS } from './stepIcons';
import { formatFullUrl, formatHost } from './stepTexts';

interface WorkflowRedirectPromptProps {
  run: Run;
  redirectUrl: string;
  onAnswer(isAllowed: boolean): void;
}

export function WorkflowRedirectPrompt({ run, redirectUrl, onAnswer }: WorkflowRedirectPromptProps) {
  const { t } = useTranslation();
  return (
    <ApprovalDialog
      title={t('workflowRuns.redirect.title')}
      message={t('workflowRuns.redirect.message', { name: run.workflowName })}
      onAnswer={onAnswer}
    >
      <ListRow icon={STEP_ICONS.openUrl} title={formatHost(redirectUrl)} subtitle={formatFullUrl(redirectUrl)} />
    </ApprovalDialog>
  );
}
