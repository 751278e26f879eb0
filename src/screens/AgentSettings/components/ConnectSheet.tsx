import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { IconButton } from '../../../components/IconButton';
import { formatClientConfig, getForwardCommand } from '../../../domain/agent/clientSetup';
import { useAppSelector } from '../../../hooks/useStore';
import { useTextSharing } from '../../../hooks/useTextSharing';
import { selectAgentSettings, selectListeningPort, selectToken } from '../../../redux/agent/agentSlice';
import { CodeBlock } from './CodeBlock';

const MASKED_TOKEN = '••••••••';
const TOKEN_PLACEHOLDER = 'TOKEN';

export function ConnectSheet({ onRotate, onClose }: { onRotate(): void; onClose(): void }) {
  const { t } = useTranslation();
  const token = useAppSelector(selectToken);
  const port = useAppSelector(state => selectListeningPort(state) ?? selectAgentSettings(state).port);
  const { copyText, shareText } = useTextSharing({
    copied: t('agent.connect.copied'),
    shareFailed: t('agent.connect.shareFailed'),
  });
  const command = getForwardCommand(Platform.OS, port);
  const config = formatClientConfig(port, token ?? TOKEN_PLACEHOLDER);
  const configMessage = token
    ? t('agent.connect.configMessage')
    : t('agent.connect.configWithoutToken', { placeholder: TOKEN_PLACEHOLDER });

  return (
    <BottomSheet
      title={t('agent.connect.title')}
      subtitle={t('agent.connect.subtitle')}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button label={t('agent.connect.share')} variant="outline" onPress={() => shareText(config)} />
          <Button label={t('agent.connect.copyConfig')} icon={Copy} onPress={() => copyText(config)} />
        </ButtonRow>
      }
    >
      {token === null && (
        <Banner
          tone="neutral"
          message={t('agent.token.hiddenMessage')}
          actions={[{ label: t('agent.token.rotate'), onPress: onRotate }]}
        />
      )}
      <StepHeading title={t('agent.connect.forwardTitle')} message={t('agent.connect.forwardMessage')} />
      <CodeBlock
        code={command}
        trailing={
          <IconButton
            icon={Copy}
            label={t('agent.connect.copyCommand')}
            variant="plain"
            color="accent"
            onPress={() => copyText(command)}
          />
        }
      />
      <StepHeading title={t('agent.connect.configTitle')} message={configMessage} />
      <CodeBlock code={token ? formatClientConfig(port, MASKED_TOKEN) : config} />
    </BottomSheet>
  );
}

function StepHeading({ title, message }: { title: string; message: string }) {
  return (
    <View>
      <AppText role="heading" variant="label">
        {title}
      </AppText>
      <AppText variant="secondary" color="textMuted">
        {message}
      </AppText>
    </View>
  );
}
