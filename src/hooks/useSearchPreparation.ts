import { useEffect, useState } from 'react';
import type { Library } from '../domain/library/library';
import { listProfiles } from '../domain/library/profiles';
import { prepareSearch } from '../domain/library/search';
import { runTaskInSlices } from '../domain/task';
import { useServices } from './useServices';

/** Runs `prepareSearch` for all profiles in time slices. Returns `true` while a search would block the screen. */
export function useSearchPreparation(library: Library): boolean {
  const { crashReporter } = useServices();
  const [isPreparing, setIsPreparing] = useState(false);

  useEffect(() => {
    let isCancelled = false;
    let hasPaused = false;
    const profileIds = listProfiles(library).map(profile => profile.id);
    // The first slice runs synchronously, and after an ordinary edit it is the only one.
    runTaskInSlices(prepareSearch(library, profileIds), {
      isCancelled: () => isCancelled,
      onProgress: () => {
        hasPaused = true;
      },
    })
      .catch(error => crashReporter.reportError(error))
      .finally(() => {
        if (hasPaused && !isCancelled) {
          setIsPreparing(false);
        }
      });
    setIsPreparing(hasPaused);
    return () => {
      isCancelled = true;
    };
  }, [crashReporter, library]);

  return isPreparing;
}
