import { z } from 'zod';
import { MANIFEST_PATH, type Archive } from './archive';
import { matchPatternsSchema, runAtSchema } from './extension';
import { hasNonWebScheme } from './matchPattern';
import { RefusalError } from './refusal';

/** These grant no API that a content script could call. */
const IGNORED_PERMISSIONS = ['activeTab', 'clipboardWrite', 'unlimitedStorage'];

const stringsSchema = z.array(z.string()).default([]);

const webPatternsSchema = z
  .array(z.string())
  .transform(patterns => patterns.filter(pattern => !hasNonWebScheme(pattern)))
  .pipe(matchPatternsSchema);

const declarationSchema = z.object({
  matches: webPatternsSchema,
  exclude_matches: webPatternsSchema.default([]),
  include_globs: stringsSchema,
  exclude_globs: stringsSchema,
  run_at: runAtSchema.default('document_idle'),
  js: stringsSchema,
  css: stringsSchema,
});

const browserSettingsSchema = z.object({ gecko: z.object({ id: z.string().optional() }).optional() }).optional();

const manifestSchema = z.object({
  manifest_version: z.literal([2, 3]),
  name: z.string().trim().min(1),
  version: z.string().trim().min(1),
  description: z.string().default(''),
  default_locale: z.string().optional(),
  content_scripts: z.array(declarationSchema).default([]),
  background: z
    .object({ service_worker: z.string().optional(), page: z.string().optional(), scripts: stringsSchema })
    .optional(),
  permissions: stringsSchema,
  browser_specific_settings: browserSettingsSchema,
  /** The earlier name of `browser_specific_settings`. */
  applications: browserSettingsSchema,
});

const messagesSchema = z.record(z.string(), z.object({ message: z.string() }).optional().catch(undefined)).catch({});

export type Manifest = z.infer<typeof manifestSchema>;
export type ContentScriptDeclaration = z.infer<typeof declarationSchema>;

export function readManifest(archive: Archive): Manifest {
  const parsed = manifestSchema.safeParse(archive.readJson(MANIFEST_PATH));
  if (!parsed.success) {
    const path = parsed.error.issues[0].path.join('.');
    throw new RefusalError(path ? { reason: 'invalidManifest', path } : { reason: 'notAnExtension' });
  }
  return parsed.data;
}

export function hasBackgroundCode({ background }: Manifest): boolean {
  return Boolean(background?.service_worker || background?.page || background?.scripts.length);
}

/** Manifest version 2 lists match patterns among the permissions. Those are omitted. */
export function listApiPermissions({ permissions }: Manifest): string[] {
  return permissions.filter(permission => /^[\w.]+$/.test(permission) && !IGNORED_PERMISSIONS.includes(permission));
}

/** Returns a function that fills in each `__MSG_name__` of a text. A later one of `locales` overrides an earlier one. */
export function createTranslator(archive: Archive, locales: readonly string[]): (text: string) => string {
  const messagesByName = new Map(
    locales
      .map(locale => `_locales/${locale}/messages.json`)
      .filter(archive.hasFile)
      .flatMap(path => Object.entries(messagesSchema.parse(archive.readJson(path))))
      .map(([name, entry]) => [name.toLowerCase(), entry?.message]),
  );
  return text => text.replace(/__MSG_([\w@]+?)__/g, (_match, name) => messagesByName.get(name.toLowerCase()) || name);
}
