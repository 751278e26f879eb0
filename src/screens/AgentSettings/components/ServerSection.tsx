import Bot from 'lucide-react-native/icons/bot';
import EthernetPort from 'lucide-react-native/icons/ethernet-port';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plug from 'lucide-react-native/icons/plug';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { SwitchRow } from '../../../components/SwitchRow';
import { useServices } from '../../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { formatRelativeTime } from '../../../i18n/formatting';
import { selectAgentStatus, selectIsAgentAccessOn } from '../../../redux/agent/agentSelectors';
import { selectAgentSettings } from '../../../redux/agent/agentSlice';
import { setAgentAccessEnabled } from '../../../redux/agent/agentThunks';
import { ConnectSheet } from './ConnectSheet';
import { PortDialog } from './PortDialog';
import { ServerBanner } from './ServerBanner';
import { RotateDialog, TokenDialog } from './TokenDialogs';

export function ServerSection() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { notifications } = useServices();
  const { port, tokenCreatedAt } = useAppSelector(selectAgentSettings);
  const isOn = useAppSelector(selectIsAgentAccessOn);
  const status = useAppSelector(selectAgentStatus);
  const [overlay, setOverlay] = useState<'token' | 'connect' | 'port' | null>(null);
  const [isConfirmingRotation, setIsConfirmingRotation] = useState(false);
  const hasToken = tokenCreatedAt !== null;
  const requestRotation = () => setIsConfirmingRotation(true);

  function closeOverlays() {
    setOverlay(null);
    setIsConfirmingRotation(false);
  }

  function showNewToken() {
    setOverlay(overlay ?? 'token');
    setIsConfirmingRotation(false);
  }

  return (
    <>
      <ServerBanner onChangePort={() => setOverlay('port')} />
      <Section footnote={notifications.canRunInBackground ? undefined : t('agent.foregroundOnly')}>
        <SwitchRow
          icon={Bot}
          title={t('agent.switchTitle')}
          subtitle={t(`agent.statuses.${status}`)}
          value={isOn}
          onValueChange={value => dispatch(setAgentAccessEnabled(value))}
        />
        <ListRow
          icon={KeyRound}
          title={t('agent.token.title')}
          subtitle={
            hasToken ? t('agent.token.created', { time: formatRelativeTime(tokenCreatedAt) }) : t('agent.token.none')
          }
          isDisabled={!hasToken}
          trailing={hasToken && <Button label={t('agent.token.rotate')} variant="text" onPress={requestRotation} />}
          onPress={() => setOverlay('token')}
        />
        <ListRow
          icon={Plug}
          title={t('agent.connect.title')}
          hasChevron
          isDisabled={!hasToken}
          onPress={() => setOverlay('connect')}
        />
        <ListRow
          icon={EthernetPort}
          title={t('agent.port.title')}
          value={String(port)}
          hasChevron
          onPress={() => setOverlay('port')}
        />
      </Section>
      {overlay === 'token' && !isConfirmingRotation && (
        <TokenDialog onRotate={requestRotation} onClose={closeOverlays} />
      )}
      {overlay === 'connect' && <ConnectSheet onRotate={requestRotation} onClose={closeOverlays} />}
      {overlay === 'port' && <PortDialog onClose={closeOverlays} />}
      {isConfirmingRotation && <RotateDialog onRotated={showNewToken} onClose={closeOverlays} />}
    </>
  );
}
