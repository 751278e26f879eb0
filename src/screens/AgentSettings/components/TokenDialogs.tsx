import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { useServices } from '../../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { selectIsKeychainBusy, selectToken } from '../../../redux/agent/agentSlice';
import { rotateToken } from '../../../redux/agent/agentThunks';
import { showToast } from '../../../redux/toast/toastSlice';
import { CodeBlock } from './CodeBlock';

/** Shows the token, or offers to rotate it if the app has closed since its creation. */
export function TokenDialog({ onRotate, onClose }: { onRotate(): void; onClose(): void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { sharing } = useServices();
  const token = useAppSelector(selectToken);

  function copyToken(text: string) {
    sharing.copyText(text);
    onClose();
    dispatch(showToast({ message: t('agent.token.copied') }));
  }

  return (
    <ConfirmDialog
      icon={KeyRound}
      title={t('agent.token.title')}
      message={t(token ? 'agent.token.shownMessage' : 'agent.token.hiddenMessage')}
      confirmLabel={t(token ? 'agent.token.copy' : 'agent.token.rotate')}
      cancelLabel={t('general.close')}
      onConfirm={token ? () => copyToken(token) : onRotate}
      onCancel={onClose}
    >
      {token ? <CodeBlock code={token} isInset /> : null}
    </ConfirmDialog>
  );
}

export function RotateDialog({ onRotated, onClose }: { onRotated(): void; onClose(): void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isBusy = useAppSelector(selectIsKeychainBusy);

  async function confirmRotation() {
    if (await dispatch(rotateToken())) {
      onRotated();
    } else {
      // The screen's banner explains the failure.
      onClose();
    }
  }

  return (
    <ConfirmDialog
      icon={KeyRound}
      title={t('agent.token.rotateTitle')}
      message={t('agent.token.rotateMessage')}
      confirmLabel={t('agent.token.rotate')}
      isDestructive
      isBusy={isBusy}
      onConfirm={confirmRotation}
      onCancel={onClose}
    />
  );
}
