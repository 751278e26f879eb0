import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { FolderLocation } from '../domain/library/records';
import type { WorkflowContent } from '../domain/workflows/workflow';

export type RouteParams = {
  Browser: undefined;
  Tabs: undefined;
  Library: undefined;
  /** Edits `bookmarkId`, or adds a bookmark whose form starts with the given values. */
  BookmarkEditor: { bookmarkId: string } | { location?: FolderLocation; title?: string; url?: string };
  RecentlyDeleted: undefined;
  Import: undefined;
  ImportPreview: undefined;
  Export: undefined;
  Workflows: undefined;
  /** Edits `workflowId`, reviews a model's `draft`, or creates a workflow. */
  WorkflowEditor: { workflowId?: string; draft?: WorkflowContent };
  WorkflowRun: { runId: string };
  WorkflowHistory: { workflowId: string };
  Settings: undefined;
  RoutingRules: undefined;
  /** Edits `ruleId`, or adds a rule. */
  RoutingRuleEditor: { ruleId?: string };
  Emulations: undefined;
  /** Edits `emulationId`, or adds an emulation. Saving turns it on in the tab `tabId`. */
  EmulationEditor: { emulationId?: string; tabId?: string };
  Extensions: undefined;
  Shortcuts: undefined;
  Displays: undefined;
  AgentSettings: undefined;
  Account: undefined;
  /** `SignIn` and `CreateAccount` return to the screen that opened them once a session starts. */
  SignIn: { email: string } | undefined;
  CreateAccount: { email: string } | undefined;
  ResetPassword: { email: string };
  DeleteAccount: undefined;
};

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RouteParams {}
  }
}
