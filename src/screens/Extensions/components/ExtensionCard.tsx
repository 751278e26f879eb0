import Globe from 'lucide-react-native/icons/globe';
import Puzzle from 'lucide-react-native/icons/puzzle';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { SwitchRow } from '../../../components/SwitchRow';
import { listSites, type Extension } from '../../../domain/extensions/extension';
import { useAppDispatch } from '../../../hooks/useStore';
import { extensionSwitched } from '../../../redux/extensions/extensionsSlice';
import { ExtensionSheet } from './ExtensionSheet';
import { RemoveDialog } from './RemoveDialog';

export function ExtensionCard({ extension }: { extension: Extension }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [overlay, setOverlay] = useState<'details' | 'remove'>();
  const closeOverlay = () => setOverlay(undefined);
  const { id, name, version } = extension;
  const sites = listSites(extension);
  return (
    <Card>
      <SwitchRow
        icon={Puzzle}
        title={name}
        subtitle={t('extensions.version', { version })}
        value={extension.isEnabled}
        onValueChange={isEnabled => dispatch(extensionSwitched({ id, isEnabled }))}
      />
      <ListRow
        leading={<IconTile icon={Globe} tone="neutral" />}
        title={sites === 'allSites' ? t('extensions.allSites') : t('extensions.siteCount', { count: sites.length })}
        accessibilityHint={t('extensions.showDetails', { name })}
        hasChevron
        onPress={() => setOverlay('details')}
        trailing={
          <IconButton
            icon={Trash2}
            label={t('extensions.remove.label', { name })}
            variant="plain"
            color="error"
            onPress={() => setOverlay('remove')}
          />
        }
      />
      {overlay === 'details' && <ExtensionSheet extension={extension} onClose={closeOverlay} />}
      {overlay === 'remove' && <RemoveDialog extension={extension} onClose={closeOverlay} />}
    </Card>
  );
}
