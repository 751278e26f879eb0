import Cloud from 'lucide-react-native/icons/cloud';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { generateBrief } from '../../redux/pageBrief/generateBrief';
import {
  cancelBrief,
  closePageBrief,
  selectBriefOptions,
  selectBriefStatus,
} from '../../redux/pageBrief/pageBriefSlice';
import { openPageBrief } from '../../redux/pageBrief/pageBriefThunks';
import { CancelButton } from '../ai/CancelButton';
import { Button } from '../Button';

/** The next step for the current status. */
export function BriefActions() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { cloud } = useServices();
  const { mode, scope } = useAppSelector(selectBriefOptions);
  const status = useAppSelector(selectBriefStatus);

  const startBrief = () => dispatch(generateBrief());
  const cloudButton = cloud && (
    <Button
      label={t(`pageBrief.modes.${mode}.inCloud`)}
      icon={Cloud}
      onPress={() => dispatch(generateBrief({ backend: 'cloud' }))}
    />
  );

  switch (status.state === 'error' ? status.failure : status.state) {
    case 'checking':
    case 'idle':
    case 'cancelled':
      return (
        <Button
          label={t(`pageBrief.modes.${mode}.${scope}`)}
          icon={Sparkles}
          isDisabled={status.state === 'checking'}
          onPress={startBrief}
        />
      );
    case 'unavailable':
      return (
        cloudButton ?? (
          <Button label={t('pageBrief.checkAgain')} variant="tonal" onPress={() => dispatch(openPageBrief())} />
        )
      );
    case 'reading':
    case 'generating':
      return <CancelButton label={t('general.cancel')} onPress={() => dispatch(cancelBrief())} />;
    case 'done':
      return <Button label={t(`pageBrief.modes.${mode}.again`)} icon={Sparkles} variant="tonal" onPress={startBrief} />;
    case 'noPage':
      return <Button label={t('general.done')} variant="tonal" onPress={() => dispatch(closePageBrief())} />;
    case 'noSelection':
      return <Button label={t('pageBrief.useWholePage')} onPress={() => dispatch(generateBrief({ scope: 'page' }))} />;
    case 'deviceRefused':
      return (
        <>
          {cloudButton}
          <Button label={t('general.retry')} icon={RotateCw} variant="outline" onPress={startBrief} />
        </>
      );
    default:
      return <Button label={t('general.retry')} icon={RotateCw} onPress={startBrief} />;
  }
}
