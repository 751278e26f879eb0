import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { BottomSheet } from '../../../components/BottomSheet';
import type { ExtensionPackage } from '../../../domain/extensions/extension';
import { SiteList } from './SiteList';

interface ExtensionSheetProps {
  extension: ExtensionPackage;
  /** The version that `extension` would replace. */
  installedExtension?: ExtensionPackage;
  footer?: ReactNode;
  onClose(): void;
  /** Shown above the sites. */
  children?: ReactNode;
}

/** Describes an extension and the sites that it can read and change. */
export function ExtensionSheet({ extension, installedExtension, children, ...sheetProps }: ExtensionSheetProps) {
  const { t } = useTranslation();
  const { name, version, description } = extension;
  return (
    <BottomSheet {...sheetProps} title={name} subtitle={t('extensions.version', { version })}>
      {description ? (
        <AppText color="textMuted" numberOfLines={4}>
          {description}
        </AppText>
      ) : null}
      {children}
      <SiteList extension={extension} installedExtension={installedExtension} />
    </BottomSheet>
  );
}
