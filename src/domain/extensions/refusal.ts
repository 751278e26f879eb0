/** Why an archive cannot be installed. */
export type Refusal =
  | { readonly reason: 'notAnExtension' | 'noContentScripts' | 'archiveTooLarge' | 'codeTooLarge' }
  | { readonly reason: 'incompatible'; readonly needsBackground: boolean; readonly apiNames: readonly string[] }
  | { readonly reason: 'missingFile' | 'invalidFile' | 'syntaxError'; readonly path: string }
  /** `path` leads to a field of the manifest, such as `content_scripts.0.matches.1`. */
  | { readonly reason: 'invalidManifest'; readonly path: string };

/** Carries `refusal` from any step of reading an archive to `readExtensionPackage`, which returns it as a result. */
export class RefusalError extends Error {
  constructor(readonly refusal: Refusal) {
    super(`The extension was refused with reason ${refusal.reason}`);
    this.name = 'RefusalError';
  }
}
