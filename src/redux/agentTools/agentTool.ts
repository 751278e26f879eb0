import { z } from 'zod';
import type { AgentAction } from '../../domain/agent/agentAction';
import { MAX_AGENT_URL_LENGTH, MAX_BATCH_SIZE } from '../../domain/agent/limits';
import type { ToolFailure, ToolOutput, ToolResult } from '../../domain/agent/toolResult';
import { MAX_ID_LENGTH } from '../../domain/library/limits';
import { createSuccess, type Result } from '../../domain/result';
import type { ToolDeclaration } from '../../services/agent/mcpServer';
import type { RootState } from '../rootReducer';
import type { AppThunk } from '../types';

const DEFAULT_PAGE_SIZE = 25;

interface ToolPlan {
  /** Describes what `run` changes, and is absent if `run` only reads. It is slow for a large folder. */
  readonly createAction?: () => AgentAction;
  /** The action needs approval even if the user does not confirm every change. */
  readonly isSensitive?: boolean;
  /** Valid only for the state that it was planned on. */
  readonly run: AppThunk<ToolResult | Promise<ToolResult | BlockedRedirect>>;
}

export type ToolPlanResult = Result<ToolPlan, ToolFailure>;
export type CallPlanner = (state: RootState) => ToolPlanResult;

/** The page that the call has loaded redirects to another host. That is checked and approved like a call. */
export interface BlockedRedirect {
  readonly planRedirect: CallPlanner;
}

export interface AgentTool<Input = unknown> extends ToolDeclaration<Input> {
  /** Changes nothing, and finds nothing outside the permitted content. */
  planCall(state: RootState, input: Input): ToolPlanResult;
}

/** Infers the type of `input` from `inputSchema`. */
export function defineTool<Input>(tool: AgentTool<Input>): AgentTool {
  return tool;
}

/** Plans a call that only returns `output`. */
export function planOutput(output: ToolOutput): ToolPlanResult {
  return createSuccess({ run: () => createSuccess(output) });
}

export const READ_ONLY = { readOnlyHint: true };
export const NON_DESTRUCTIVE = { destructiveHint: false };
export const DESTRUCTIVE = { destructiveHint: true };

export const idSchema = z.string().max(MAX_ID_LENGTH);
/** Not `z.url()`, which relies on the global `URL`. */
export const urlSchema = z.string().max(MAX_AGENT_URL_LENGTH).describe('An http or https URL.');
export const pagingFields = {
  offset: z.int().min(0).default(0).describe('The nextOffset of the previous page, which is null on the last page.'),
  limit: z.int().min(1).max(MAX_BATCH_SIZE).default(DEFAULT_PAGE_SIZE).describe('The most items to return.'),
};
