import { useTranslation } from 'react-i18next';
import { PromptDialog } from '../../../components/PromptDialog';
import { MAX_PORT, MIN_PORT, portSchema } from '../../../domain/agent/agentSettings';
import { parseWholeNumber } from '../../../domain/wholeNumber';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { changeAgentSettings, selectAgentSettings } from '../../../redux/agent/agentSlice';

export function PortDialog({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { port } = useAppSelector(selectAgentSettings);

  function savePort(text: string) {
    const parsedPort = portSchema.safeParse(parseWholeNumber(text));
    if (!parsedPort.success) {
      return t('agent.port.invalid', { minPort: MIN_PORT, maxPort: MAX_PORT });
    }
    dispatch(changeAgentSettings({ port: parsedPort.data }));
    onClose();
  }

  return (
    <PromptDialog
      title={t('agent.port.change')}
      label={t('agent.port.label')}
      initialValue={String(port)}
      inputMode="numeric"
      submitLabel={t('general.save')}
      onSubmit={savePort}
      onCancel={onClose}
    />
  );
}
