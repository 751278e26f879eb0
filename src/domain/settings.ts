import { z } from 'zod';

/** A setting that stored data lacks takes its default, so adding one needs no migration. */
export const settingsSchema = z.object({
  language: z.enum(['system', 'en', 'ar']).default('system'),
  theme: z.enum(['system', 'light', 'dark']).default('system'),
  syncLibrary: z.boolean().default(true),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS = settingsSchema.parse({});
