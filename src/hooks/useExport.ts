import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLibraryNames } from './useLibraryNames';
import { useAppDispatch } from './useStore';
import { exportBookmarks } from '../redux/libraryExport/exportThunks';
import { showToast } from '../redux/toast/toastSlice';

interface ExportControls {
  /** From 0 to 1 while an export runs, and otherwise `undefined`. It is 1 while the share sheet is open. */
  readonly progress: number | undefined;
  readonly hasFailed: boolean;
  /** Exports all profiles if `profileId` is `undefined`. */
  startExport(profileId: string | undefined): Promise<void>;
  cancelExport(): void;
}

/** Unmounting cancels the export, so that the share sheet cannot open over another screen. */
export function useExport(): ExportControls {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { getProfileName } = useLibraryNames();
  const [progress, setProgress] = useState<number>();
  const [hasFailed, setHasFailed] = useState(false);
  const isCancelled = useRef(false);

  function cancelExport() {
    isCancelled.current = true;
  }

  useEffect(() => cancelExport, []);

  async function startExport(profileId: string | undefined) {
    isCancelled.current = false;
    setHasFailed(false);
    setProgress(0);
    const observer = { onProgress: setProgress, isCancelled: () => isCancelled.current };
    const result = await dispatch(exportBookmarks({ profileId, getProfileName }, observer));
    setProgress(undefined);
    setHasFailed(!result.ok && result.error === 'failed');
    if (result.ok) {
      const textKey = result.value > 1 ? 'sharedInParts' : 'shared';
      dispatch(showToast({ message: t(`importExport.export.${textKey}`) }));
    }
  }

  return { progress, hasFailed, startExport, cancelExport };
}
