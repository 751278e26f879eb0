import { useTranslation } from 'react-i18next';
import type { Run } from '../../domain/workflows/run';
import { AddressRow } from '../prompts/AddressRow';
import { ApprovalDialog } from '../prompts/ApprovalDialog';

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
      <AddressRow url={redirectUrl} />
    </ApprovalDialog>
  );
}
