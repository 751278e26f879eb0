import { z } from 'zod';
import { listItemSchema, type ItemContent } from '../versionedList';

export const tabSchema = listItemSchema.extend({
  /** An http or https URL, or an empty string for a blank tab. */
  url: z.string().regex(/^(?:https?:\/\/|$)/),
  title: z.string(),
  pinned: z.boolean(),
  /** The tab has not been opened on this phone yet, so its page is not loaded. */
  background: z.boolean(),
  emulationId: z.string().nullable(),
});

export type Tab = z.infer<typeof tabSchema>;

export function createBlankTab(id: string): ItemContent<Tab> {
  return { id, url: '', title: '', pinned: false, background: false, emulationId: null };
}

export function isBlankTab(tab: Tab): boolean {
  return tab.url === '';
}
