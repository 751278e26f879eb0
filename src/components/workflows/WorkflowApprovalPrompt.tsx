import { useTranslation } from 'react-i18next';
import type { Library } from '../../domain/library/library';
import { parseWebUrl } from '../../domain/url';
import type { Run } from '../../domain/workflows/run';
import { isSensitiveStep, type Step } from '../../domain/workflows/step';
import { findOpenStep, findPreviousStepIndex } from '../../domain/workflows/stepOrder';
import { useAppSelector } from '../../hooks/useStore';
import { isolateLeftToRight } from '../../i18n/bidi';
import { i18n } from '../../i18n/i18n';
import { selectLibrary } from '../../redux/library/librarySelectors';
import { ListRow } from '../ListRow';
import { ApprovalDialog } from '../prompts/ApprovalDialog';
import { STEP_ICONS } from './stepIcons';
import { describeBookmarkFolder, formatHost } from './stepTexts';

interface WorkflowApprovalPromptProps {
  run: Run;
  onAnswer(isAllowed: boolean): void;
}

export function WorkflowApprovalPrompt({ run, onAnswer }: WorkflowApprovalPromptProps) {
  const { t } = useTranslation();
  const library = useAppSelector(selectLibrary);
  const sensitiveStepCount = run.steps.filter(isSensitiveStep).length;
  return (
    <ApprovalDialog
      title={t('workflowRuns.approval.title', { name: run.workflowName })}
      message={t('workflowRuns.approval.message', { count: sensitiveStepCount, version: run.workflowVersion })}
      onAnswer={onAnswer}
    >
      {run.steps.map(
        (step, index) =>
          isSensitiveStep(step) && (
            <ListRow key={step.id} icon={STEP_ICONS[step.type]} {...describeTarget(run.steps, index, library)} />
          ),
      )}
    </ApprovalDialog>
  );
}

/** Returns `url` as the page view will request it. */
function formatFullUrl(url: string): string {
  return isolateLeftToRight(parseWebUrl(url)?.href ?? url);
}

function findPageHost(steps: readonly Step[], index: number): string | undefined {
  const step = findOpenStep(steps, index);
  return step && formatHost(step.url);
}

function describeTarget(steps: readonly Step[], index: number, library: Library): { title: string; subtitle: string } {
  const step = steps[index];
  if (step.type === 'openUrl') {
    const title = i18n.t('workflowRuns.approval.openUrl', { host: formatHost(step.url) });
    return { title, subtitle: formatFullUrl(step.url) };
  }
  if (step.type === 'addBookmark') {
    const host = step.url ? formatHost(step.url) : findPageHost(steps, index);
    const folder = i18n.t('workflowRuns.approval.folder', { path: describeBookmarkFolder(step, library) });
    return {
      title: host
        ? i18n.t('workflowRuns.approval.addBookmark', { host })
        : i18n.t('workflowRuns.approval.bookmarkActivePage'),
      subtitle: step.url ? `${formatFullUrl(step.url)}\n${folder}` : folder,
    };
  }
  const host = findPageHost(steps, findPreviousStepIndex(steps, index, 'extractText'));
  return {
    title: i18n.t('workflowRuns.approval.summarize'),
    subtitle: host
      ? i18n.t('workflowRuns.approval.textOfHost', { host })
      : i18n.t('workflowRuns.approval.textOfActivePage'),
  };
}
