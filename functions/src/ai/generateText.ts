import { getFirestore } from 'firebase-admin/firestore';
import { error as logError } from 'firebase-functions/logger';
import { defineSecret } from 'firebase-functions/params';
import { HttpsError, onCall } from 'firebase-functions/v2/https';
import { z } from 'zod';
import { parseRequestData } from '../callableRequest';
import { requestCompletion } from './chatCompletion';
import { consumeDailyQuota } from './dailyQuota';
import { ANSWER_LANGUAGES, MAX_INPUT_LENGTH, MODEL_TASKS, type RelayResult } from './modelRequest';
import { buildMessages } from './prompts';
import { relaySettingsSchema } from './relaySettings';

/** A client names a task. It cannot supply instructions, a model or any other parameter. */
const requestSchema = z.strictObject({
  task: z.enum(MODEL_TASKS),
  text: z.string().min(1).max(MAX_INPUT_LENGTH),
  language: z.enum(ANSWER_LANGUAGES),
});

/** Relays one request to the operator's model, for any user, anonymous ones included. Stores and logs no content. */
export const generateText = onCall(
  { secrets: [defineSecret('AI_API_KEY')] },
  async (request, response): Promise<RelayResult> => {
    if (!request.auth) {
      throw new HttpsError('unauthenticated', 'The request needs an ID token');
    }
    const { task, text, language } = parseRequestData(request, requestSchema);

    const { data: settings, error } = relaySettingsSchema.safeParse(process.env);
    if (!settings) {
      logError(`The model relay is not configured:\n${z.prettifyError(error)}`);
      return { ok: false, error: 'cloudNotConfigured' };
    }

    const limits = { userLimit: settings.AI_USER_DAILY_LIMIT, projectLimit: settings.AI_PROJECT_DAILY_LIMIT };
    if (!(await consumeDailyQuota(getFirestore(), request.auth.uid, limits))) {
      return { ok: false, error: 'quotaExceeded' };
    }
    return requestCompletion(settings, buildMessages(task, text, language), response?.signal);
  },
);
