import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import { Banner } from '../Banner';

export function NoModelBanner({ tone = 'warning' }: { tone?: 'warning' | 'error' }) {
  const { t } = useTranslation();
  const { cloud } = useServices();
  return (
    <Banner
      tone={tone}
      title={t('ai.failures.deviceUnavailable')}
      message={t(cloud ? 'workflows.problems.noModel' : 'ai.deviceRequirements')}
    />
  );
}
