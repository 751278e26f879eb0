import { getRootLocation } from '../../domain/library/profiles';
import type { StepDefaults } from '../../domain/workflows/step';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../hooks/useStore';
import { selectCurrentLocation } from '../../redux/libraryLocation/libraryLocationSelectors';
import { useIsDeviceModelReady } from './useIsDeviceModelReady';

/** Prefers the on-device model, and the root of the profile that the Library shows. */
export function useStepDefaults(): StepDefaults {
  const { cloud } = useServices();
  const isDeviceModelReady = useIsDeviceModelReady();
  const profileId = useAppSelector(state => selectCurrentLocation(state)?.profileId);
  return {
    backend: cloud && isDeviceModelReady === false ? 'cloud' : 'device',
    location: profileId ? getRootLocation(profileId) : null,
  };
}
