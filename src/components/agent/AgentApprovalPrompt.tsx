import { useTranslation } from 'react-i18next';
import type { AgentAction } from '../../domain/agent/agentAction';
import { AddressRow } from '../prompts/AddressRow';
import { ApprovalDialog } from '../prompts/ApprovalDialog';
import { ChangeArrow, SnapshotRow, TabRow } from './ActionRows';
import { describeAction, findCommonPath } from './actionTexts';

interface AgentApprovalPromptProps {
  action: AgentAction;
  onAnswer(isAllowed: boolean): void;
}

export function AgentApprovalPrompt({ action, onAnswer }: AgentApprovalPromptProps) {
  // Subscribes to the language, which `describeAction` reads and configuration sync can change at any time.
  useTranslation();
  return (
    <ApprovalDialog {...describeAction(action)} onAnswer={onAnswer}>
      <ActionTargets action={action} />
    </ApprovalDialog>
  );
}

function ActionTargets({ action }: { action: AgentAction }) {
  switch (action.type) {
    case 'openTab':
    case 'openBackgroundTab':
    case 'openExternally':
      return <AddressRow url={action.url} />;
    case 'navigateTab':
    case 'followRedirect':
      return (
        <>
          <TabRow tab={action.tab} />
          <ChangeArrow />
          <AddressRow url={action.url} />
        </>
      );
    case 'activateTab':
    case 'closeTab':
    case 'reloadTab':
      return <TabRow tab={action.tab} />;
    case 'addBookmark':
    case 'addFolder':
      return <SnapshotRow item={action.item} showsFullUrl />;
    case 'editBookmark':
    case 'renameFolder':
      return (
        <>
          <SnapshotRow item={action.item} showsFullUrl />
          <ChangeArrow />
          <SnapshotRow item={action.editedItem} showsFullUrl />
        </>
      );
    case 'moveItems':
    case 'deleteItems': {
      const showsPath = action.type === 'moveItems' || findCommonPath(action.items) === undefined;
      return action.items.map((item, index) => <SnapshotRow key={index} item={item} showsPath={showsPath} />);
    }
  }
}
