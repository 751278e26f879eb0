import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import type { ExtensionPackage } from '../../../domain/extensions/extension';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { extensionInstalled, selectExtension } from '../../../redux/extensions/extensionsSlice';
import { showToast } from '../../../redux/toast/toastSlice';
import { ExtensionSheet } from './ExtensionSheet';

export function ReviewSheet({ extension, onClose }: { extension: ExtensionPackage; onClose(): void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const installedExtension = useAppSelector(state => selectExtension(state, extension.id));

  function installExtension() {
    onClose();
    dispatch(extensionInstalled(extension));
    const messageKey = installedExtension ? 'extensions.review.updated' : 'extensions.review.installed';
    dispatch(showToast({ message: t(messageKey, { name: extension.name }) }));
  }

  const footer = (
    <ButtonRow>
      <Button label={t('general.cancel')} variant="outline" onPress={onClose} />
      <Button
        label={t(installedExtension ? 'extensions.review.update' : 'extensions.review.install')}
        onPress={installExtension}
      />
    </ButtonRow>
  );
  return (
    <ExtensionSheet extension={extension} installedExtension={installedExtension} footer={footer} onClose={onClose}>
      {installedExtension && (
        <Banner tone="neutral" message={t('extensions.review.replaces', { version: installedExtension.version })} />
      )}
      <Banner tone="warning" message={t('extensions.review.warning')} />
    </ExtensionSheet>
  );
}
