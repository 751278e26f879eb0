import { z } from 'zod';

const dailyLimitSchema = z.coerce.number().int().nonnegative();

/** The relay's environment variables. The endpoint and the model have no default: the operator chooses the vendor. */
export const relaySettingsSchema = z.object({
  AI_BASE_URL: z.url({ protocol: /^https?$/ }),
  AI_MODEL: z.string().min(1),
  AI_API_KEY: z.string().trim().min(1),
  AI_USER_DAILY_LIMIT: dailyLimitSchema.default(30),
  AI_PROJECT_DAILY_LIMIT: dailyLimitSchema.default(2_000),
});

export type RelaySettings = z.infer<typeof relaySettingsSchema>;
