import { warn as logWarning } from 'firebase-functions/logger';
import { z } from 'zod';
import type { RelayResult } from './modelRequest';
import type { ChatMessage } from './prompts';
import type { RelaySettings } from './relaySettings';

/** The app stops waiting after the same time. */
const ENDPOINT_TIMEOUT_MS = 15_000;
const MAX_ANSWER_TOKENS = 2_000;

const choiceSchema = z.object({
  message: z.object({ content: z.string().trim().nullish(), refusal: z.string().nullish() }),
  finish_reason: z.string().nullish(),
});
const completionSchema = z.object({ choices: z.array(choiceSchema).min(1) });
/** Azure's endpoint reports a filtered prompt as a request error, not as a choice. */
const filteredPromptSchema = z.object({ error: z.object({ code: z.literal('content_filter') }) });

/** Sends `messages` to the configured OpenAI-compatible endpoint, with nothing that identifies the user. */
export async function requestCompletion(
  settings: RelaySettings,
  messages: ChatMessage[],
  clientSignal?: AbortSignal,
): Promise<RelayResult> {
  const timeoutSignal = AbortSignal.timeout(ENDPOINT_TIMEOUT_MS);
  try {
    const response = await fetch(`${settings.AI_BASE_URL.replace(/\/$/, '')}/chat/completions`, {
      method: 'POST',
      headers: { Authorization: `Bearer ${settings.AI_API_KEY}`, 'Content-Type': 'application/json' },
      body: JSON.stringify({ model: settings.AI_MODEL, messages, max_completion_tokens: MAX_ANSWER_TOKENS }),
      // A redirect would send the text to a host that the operator did not choose.
      redirect: 'error',
      signal: clientSignal ? AbortSignal.any([timeoutSignal, clientSignal]) : timeoutSignal,
    });
    if (!response.ok) {
      logWarning(`The model endpoint answered with status ${response.status}`);
      const isFiltered = response.status === 400 && filteredPromptSchema.safeParse(await response.json()).success;
      return { ok: false, error: isFiltered ? 'cloudRefused' : 'failed' };
    }
    return readChoice(completionSchema.parse(await response.json()).choices[0]);
  } catch (error) {
    // Only the name is logged, because the message of a parse error quotes the response.
    logWarning(`The model request failed with ${error instanceof Error ? error.name : 'an unknown error'}`);
    return { ok: false, error: timeoutSignal.aborted ? 'timeout' : 'failed' };
  }
}

function readChoice({ message, finish_reason: finishReason }: z.infer<typeof choiceSchema>): RelayResult {
  if (finishReason === 'length') {
    logWarning(`The answer was cut off at max_completion_tokens ${MAX_ANSWER_TOKENS}`);
    return { ok: false, error: 'failed' };
  }
  if (finishReason === 'content_filter' || message.refusal || !message.content) {
    return { ok: false, error: 'cloudRefused' };
  }
  return { ok: true, value: message.content };
}
