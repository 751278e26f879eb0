import Ban from 'lucide-react-native/icons/ban';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ScanText from 'lucide-react-native/icons/scan-text';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../hooks/useStore';
import { selectBriefOptions, selectBriefStatus, type BriefFailure } from '../../redux/pageBrief/pageBriefSlice';
import { AnswerCard } from '../ai/AnswerCard';
import { TruncationNotice } from '../ai/TruncationNotice';
import { StatusCard } from './StatusCard';

export function BriefContent() {
  const { t } = useTranslation();
  const { cloud } = useServices();
  const { mode, backend } = useAppSelector(selectBriefOptions);
  const status = useAppSelector(selectBriefStatus);
  useAnnouncement(status.state === 'done' ? t('pageBrief.ready') : null);
  switch (status.state) {
    case 'idle':
      return (
        <StatusCard
          icon={Sparkles}
          title={t(`pageBrief.modes.${mode}.description`)}
          message={t(`pageBrief.privacy.${backend}`)}
        />
      );
    case 'unavailable':
      return (
        <StatusCard
          icon={Smartphone}
          tone="warning"
          title={t('ai.failures.deviceUnavailable')}
          message={t(cloud ? 'pageBrief.cloudOffer' : 'ai.deviceRequirements')}
        />
      );
    case 'checking':
    case 'reading':
      return <StatusCard title={t(`pageBrief.activities.${status.state}`)} />;
    case 'generating':
      return <StatusCard title={t('pageBrief.activities.generating')} progress={status.progress} />;
    case 'cancelled':
      return (
        <StatusCard
          icon={Ban}
          tone="neutral"
          title={t('pageBrief.cancelled.title')}
          message={t('pageBrief.cancelled.message')}
        />
      );
    case 'error':
      return <FailureCard failure={status.failure} />;
    case 'done':
      return (
        <>
          {status.isTruncated && <TruncationNotice />}
          <AnswerCard answer={status.result} />
        </>
      );
  }
}

function FailureCard({ failure }: { failure: BriefFailure }) {
  const { t } = useTranslation();
  if (failure === 'noPage' || failure === 'noSelection' || failure === 'noText' || failure === 'unreadablePage') {
    return (
      <StatusCard
        icon={ScanText}
        tone="warning"
        title={t(`pageBrief.failures.${failure}.title`)}
        message={t(`pageBrief.failures.${failure}.message`)}
      />
    );
  }
  return (
    <StatusCard
      icon={CircleAlert}
      tone="error"
      title={t('pageBrief.failures.modelTitle')}
      message={t(`ai.failures.${failure}`)}
    />
  );
}
