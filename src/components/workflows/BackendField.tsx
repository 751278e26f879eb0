import Cloud from 'lucide-react-native/icons/cloud';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { MODEL_BACKENDS, type ModelBackend } from '../../domain/ai/modelInput';
import { useServices } from '../../hooks/useServices';
import { Banner } from '../Banner';
import { SegmentedControl } from '../SegmentedControl';
import { NoModelBanner } from './NoModelBanner';
import { useIsDeviceModelReady } from './useIsDeviceModelReady';

const BACKEND_ICONS = { device: Smartphone, cloud: Cloud };

interface BackendFieldProps {
  backend: ModelBackend;
  onChange(backend: ModelBackend): void;
}

export function BackendField({ backend, onChange }: BackendFieldProps) {
  const { t } = useTranslation();
  const { cloud } = useServices();
  const isDeviceModelReady = useIsDeviceModelReady();
  return (
    <>
      {cloud && (
        <SegmentedControl
          label={t('pageBrief.backendLabel')}
          options={MODEL_BACKENDS.map(value => ({ value, label: t(`ai.backends.${value}`) }))}
          value={backend}
          onChange={onChange}
        />
      )}
      {backend === 'device' && isDeviceModelReady === false ? (
        <NoModelBanner />
      ) : (
        <Banner tone="neutral" icon={BACKEND_ICONS[backend]} message={t(`workflows.form.backendHints.${backend}`)} />
      )}
    </>
  );
}
