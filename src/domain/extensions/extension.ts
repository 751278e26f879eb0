import { z } from 'zod';
import { listItemSchema, type ItemContent } from '../versionedList';
import { parseMatchPattern, type MatchPattern } from './matchPattern';

/** For the scripts and styles of one extension. A file counts once for each content script that lists it. */
export const MAX_CODE_BYTE_COUNT = 512 * 1024;
export const MAX_ARCHIVE_BYTE_COUNT = 20 * 1024 * 1024;
/** Bounds the script that every page has to parse. */
export const MAX_EXTENSION_COUNT = 20;

export const runAtSchema = z.enum(['document_start', 'document_end', 'document_idle']);

export const matchPatternsSchema = z.array(z.string().refine(parseMatchPattern));

const contentScriptSchema = z.object({
  matches: matchPatternsSchema,
  excludeMatches: matchPatternsSchema,
  includeGlobs: z.array(z.string()),
  excludeGlobs: z.array(z.string()),
  runAt: runAtSchema,
  /** The text of the `js` files, joined in order. It must have passed `inspectScript`. */
  js: z.string(),
  /** The text of each `css` file. */
  css: z.array(z.string()),
});

export const extensionSchema = listItemSchema.extend({
  /** Derived from the manifest, so every version of an extension has the same id on every phone. */
  id: z.string().regex(/^[0-9a-f]{32}$/),
  name: z.string(),
  version: z.string(),
  description: z.string(),
  isEnabled: z.boolean(),
  contentScripts: z.array(contentScriptSchema),
});

export type ContentScript = z.infer<typeof contentScriptSchema>;
export type Extension = z.infer<typeof extensionSchema>;

/** An extension as its archive describes it. */
export type ExtensionPackage = Omit<ItemContent<Extension>, 'isEnabled'>;

export type Site = Pick<MatchPattern, 'hostname' | 'includesSubdomains'>;

export function parseMatchPatterns(texts: readonly string[]): MatchPattern[] {
  return texts.flatMap(text => parseMatchPattern(text) ?? []);
}

/** Returns the sites on which `extension` can read and change at least one page, each once. */
export function listSites(extension: ExtensionPackage): Site[] | 'allSites' {
  const sitesByHostname = new Map<string, Site>();
  for (const pattern of parseMatchPatterns(extension.contentScripts.flatMap(script => script.matches))) {
    const { hostname, includesSubdomains } = pattern;
    if (includesSubdomains || !sitesByHostname.has(hostname)) {
      sitesByHostname.set(hostname, { hostname, includesSubdomains });
    }
  }
  return sitesByHostname.has('*') ? 'allSites' : Array.from(sitesByHostname.values());
}

export function includesSite(sites: readonly Site[] | 'allSites', { hostname, includesSubdomains }: Site): boolean {
  return (
    sites === 'allSites' ||
    sites.some(site => site.hostname === hostname && (site.includesSubdomains || !includesSubdomains))
  );
}
