import { MAX_ARCHIVE_BYTE_COUNT, MAX_EXTENSION_COUNT, type ExtensionPackage } from '../../domain/extensions/extension';
import { readExtensionPackage } from '../../domain/extensions/readExtensionPackage';
import type { Refusal } from '../../domain/extensions/refusal';
import { createFailure, type Result } from '../../domain/result';
import { i18n } from '../../i18n/i18n';
import type { PickedFile } from '../../services/Services';
import type { AppThunk } from '../types';
import { selectExtensions } from './extensionsSlice';

export type InstallFailure = Refusal | { readonly reason: 'unreadable' | 'tooManyExtensions' };

export type PickResult = Result<ExtensionPackage, InstallFailure>;

function readExtensionFile(file: PickedFile): AppThunk<Promise<PickResult>> {
  return async (_dispatch, getState) => {
    if (file.byteCount > MAX_ARCHIVE_BYTE_COUNT) {
      return createFailure({ reason: 'archiveTooLarge' });
    }
    const result = readExtensionPackage(await file.readBytes(), i18n.language);
    if (!result.ok) {
      return result;
    }
    const otherExtensions = selectExtensions(getState()).filter(({ id }) => id !== result.value.id);
    return otherExtensions.length < MAX_EXTENSION_COUNT ? result : createFailure({ reason: 'tooManyExtensions' });
  };
}

/** Lets the user pick an archive, and reads it without installing it. Resolves to `null` if the user cancels. */
export function pickExtension(): AppThunk<Promise<PickResult | null>> {
  return async (dispatch, _getState, { files, crashReporter }) => {
    try {
      const file = await files.pickFile();
      return file && (await dispatch(readExtensionFile(file)));
    } catch (error) {
      crashReporter.reportError(error);
      return createFailure({ reason: 'unreadable' });
    }
  };
}
