import { z } from 'zod';
import { SEARCH_ENGINE_IDS } from './browser/searchEngines';

/** A setting that stored data lacks takes its default, so adding one needs no migration. */
export const settingsSchema = z.object({
  language: z.enum(['system', 'en', 'ar']).default('system'),
  theme: z.enum(['system', 'light', 'dark']).default('system'),
  layout: z.enum(['bottom', 'top', 'compact']).default('bottom'),
  searchEngine: z.enum(SEARCH_ENGINE_IDS).default('duckDuckGo'),
  pauseMediaOnHide: z.boolean().default(true),
  privacyBlur: z.boolean().default(false),
  idleSeconds: z.int().min(5).max(3_600).default(60),
  /** The key combinations that differ from the defaults, by action. */
  shortcuts: z.record(z.string(), z.string()).default({}),
  showToggleNotification: z.boolean().default(false),
  windowLevel: z.enum(['normal', 'floating', 'split']).default('normal'),
  syncLibrary: z.boolean().default(true),
  syncConfig: z.boolean().default(true),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS = settingsSchema.parse({});
