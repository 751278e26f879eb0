import type { FileService } from '../../../src/services/Services';

export interface BrowserFiles extends FileService {
  /** While a file is set, `pickFile` returns it without opening the file chooser. */
  setPresetFile(file: File | null): void;
}

export function createBrowserFiles(): BrowserFiles {
  let presetFile: File | null = null;
  return {
    async pickFile() {
      const file = presetFile ?? (await openFileChooser());
      return (
        file && {
          name: file.name,
          byteCount: file.size,
          readBytes: async () => new Uint8Array(await file.arrayBuffer()),
        }
      );
    },
    async shareFiles(files, mimeType) {
      for (const { name, text } of files) {
        const link = document.createElement('a');
        link.download = name;
        link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
        link.click();
        URL.revokeObjectURL(link.href);
      }
      return true;
    },
    setPresetFile(file) {
      presetFile = file;
    },
  };
}

function openFileChooser(): Promise<File | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.hidden = true;
  // A detached input can be garbage-collected while its chooser is open.
  document.body.append(input);
  return new Promise<File | null>(resolve => {
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  }).finally(() => input.remove());
}
