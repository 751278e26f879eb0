import { z } from 'zod';

export const AGENT_HOST = '127.0.0.1';
export const AGENT_PATH = '/mcp';
/** Lower ports need privileges that an app lacks. */
export const MIN_PORT = 1_024;
export const MAX_PORT = 65_535;

export const AGENT_SCOPES = ['tabs', 'navigation', 'bookmarks'] as const;
export type AgentScope = (typeof AGENT_SCOPES)[number];

export const portSchema = z.int().min(MIN_PORT).max(MAX_PORT);

export const agentSettingsSchema = z.object({
  isEnabled: z.boolean(),
  port: portSchema,
  scopes: z.record(z.enum(AGENT_SCOPES), z.boolean()),
  /** The profiles that the `bookmarks` scope covers. `null` covers all of them, future ones included. */
  profileIds: z.array(z.string()).nullable(),
  confirmsEveryChange: z.boolean(),
  /** In epoch milliseconds. `null` while there is no valid token. */
  tokenCreatedAt: z.number().nullable(),
});
export type AgentSettings = z.infer<typeof agentSettingsSchema>;

export const DEFAULT_AGENT_SETTINGS: AgentSettings = {
  isEnabled: false,
  port: 7_335,
  scopes: { tabs: true, navigation: true, bookmarks: true },
  profileIds: null,
  confirmsEveryChange: false,
  tokenCreatedAt: null,
};

export function isProfilePermitted({ scopes, profileIds }: AgentSettings, profileId: string): boolean {
  return scopes.bookmarks && (profileIds === null || profileIds.includes(profileId));
}
