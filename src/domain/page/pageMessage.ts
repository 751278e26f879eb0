import { z } from 'zod';
import { MAX_URL_LENGTH } from '../library/limits';
import { MAX_PAGE_TITLE_LENGTH } from './pageLoad';

export const MAX_PAGE_TEXT_LENGTH = 20_000;

/** Holds the longest valid text even if JSON escapes each of its characters. */
const MAX_MESSAGE_LENGTH = 128 * 1_024;

export type TextQuery = { readonly source: 'main' | 'selection' } | { readonly selector: string };

const messageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('keyPressed') }),
  z.object({ type: z.literal('fileGenerated') }),
  z.object({ type: z.literal('typedTextChanged'), hasTypedText: z.boolean() }),
  z.object({
    type: z.literal('backgroundLink'),
    url: z.string().max(MAX_URL_LENGTH),
    title: z.string().max(MAX_PAGE_TITLE_LENGTH),
  }),
  z.object({
    type: z.literal('textRead'),
    requestId: z.string(),
    /** One character over the limit shows that the text was truncated. */
    text: z.string().max(MAX_PAGE_TEXT_LENGTH + 1),
  }),
  z.object({ type: z.literal('textFailed'), requestId: z.string(), failure: z.enum(['invalidSelector', 'noMatch']) }),
]);

const envelopeSchema = z.object({ channelId: z.string(), message: messageSchema });

export type PageMessage = z.infer<typeof messageSchema>;
export type TextReply = Extract<PageMessage, { requestId: string }>;

/**
 * Returns `undefined` unless `data` is a valid message of the channel `channelId`. Only the top frame's scripts hold
 * that id. The top frame's own code can intercept it, so a valid message is still only the page's claim.
 */
export function parsePageMessage(data: string, channelId: string): PageMessage | undefined {
  if (data.length > MAX_MESSAGE_LENGTH) {
    return undefined;
  }
  try {
    const envelope = envelopeSchema.parse(JSON.parse(data));
    return envelope.channelId === channelId ? envelope.message : undefined;
  } catch {
    // Sites post their own messages to any React Native app that embeds them.
    return undefined;
  }
}
