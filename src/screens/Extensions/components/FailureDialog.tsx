import Blocks from 'lucide-react-native/icons/blocks';
import Cog from 'lucide-react-native/icons/cog';
import Puzzle from 'lucide-react-native/icons/puzzle';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Dialog } from '../../../components/Dialog';
import { ListRow } from '../../../components/ListRow';
import { MAX_ARCHIVE_BYTE_COUNT, MAX_CODE_BYTE_COUNT, MAX_EXTENSION_COUNT } from '../../../domain/extensions/extension';
import { truncateText } from '../../../domain/unicode';
import { isolateLeftToRight } from '../../../i18n/bidi';
import type { InstallFailure } from '../../../redux/extensions/extensionThunks';

const MAX_DETAIL_LENGTH = 300;

const LIMITS = {
  maxArchiveMegabytes: MAX_ARCHIVE_BYTE_COUNT / 1024 ** 2,
  maxCodeKilobytes: MAX_CODE_BYTE_COUNT / 1024,
  maxExtensionCount: MAX_EXTENSION_COUNT,
};

/** Prepares `text` from an extension's manifest for display. */
function formatDetail(text: string): string {
  return isolateLeftToRight(truncateText(text, MAX_DETAIL_LENGTH));
}

export function FailureDialog({ failure, onClose }: { failure: InstallFailure; onClose(): void }) {
  const { t } = useTranslation();
  const path = 'path' in failure ? formatDetail(failure.path) : '';
  return (
    <Dialog
      icon={Puzzle}
      tone="warning"
      title={t(`extensions.failures.${failure.reason}.title`)}
      message={t(`extensions.failures.${failure.reason}.message`, { ...LIMITS, path })}
      onClose={onClose}
      actions={<Button label={t('general.close')} onPress={onClose} />}
    >
      {failure.reason === 'incompatible' && (
        <Card isInset>
          {failure.needsBackground && <ListRow icon={Cog} title={t('extensions.failures.incompatible.background')} />}
          {failure.apiNames.length > 0 && (
            <ListRow
              icon={Blocks}
              title={t('extensions.failures.incompatible.apis')}
              subtitle={formatDetail(failure.apiNames.join(', '))}
            />
          )}
        </Card>
      )}
    </Dialog>
  );
}
