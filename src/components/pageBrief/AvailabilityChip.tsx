import Check from 'lucide-react-native/icons/check';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/useStore';
import { selectBriefOptions, selectDeviceModelState } from '../../redux/pageBrief/pageBriefSlice';
import { Chip } from '../Chip';

const CHIP_PROPS = {
  checking: { tone: 'neutral' },
  ready: { tone: 'accent', icon: Check },
  unavailable: { tone: 'warning' },
  cloud: { tone: 'accent', icon: ShieldCheck },
} as const;

export function AvailabilityChip() {
  const { t } = useTranslation();
  const { backend } = useAppSelector(selectBriefOptions);
  const deviceModelState = useAppSelector(selectDeviceModelState);
  const availability = backend === 'cloud' ? 'cloud' : deviceModelState;
  return <Chip label={t(`pageBrief.availability.${availability}`)} {...CHIP_PROPS[availability]} />;
}
