import Puzzle from 'lucide-react-native/icons/puzzle';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { SwitchRow } from '../../../components/SwitchRow';
import { listSites, type Extension } from '../../../domain/extensions/extension';
import { useAppDispatch } from '../../../hooks/useStore';
import { joinDetails } from '../../../i18n/bidi';
import { extensionSwitched } from '../../../redux/extensions/extensionsSlice';
import { ExtensionSheet } from './ExtensionSheet';
import { RemoveDialog } from './RemoveDialog';

export function ExtensionCard({ extension }: { extension: Extension }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [overlay, setOverlay] = useState<'details' | 'remove'>();
  const closeOverlay = () => setOverlay(undefined);
  const { id, name, version } = extension;
  const sites = useMemo(() => listSites(extension), [extension]);
  const access = sites === 'allSites' ? t('extensions.allSites') : t('extensions.siteCount', { count: sites.length });
  return (
    <Card>
      <SwitchRow
        icon={Puzzle}
        title={name}
        subtitle={joinDetails([t('extensions.version', { version }), access])}
        value={extension.isEnabled}
        onValueChange={isEnabled => dispatch(extensionSwitched({ id, isEnabled }))}
      />
      <View style={styles.actions}>
        <Button
          label={t('extensions.details')}
          accessibilityLabel={t('extensions.detailsLabel', { name })}
          variant="text"
          onPress={() => setOverlay('details')}
        />
        <Button
          label={t('extensions.remove.confirm')}
          accessibilityLabel={t('extensions.remove.label', { name })}
          variant="text"
          color="error"
          onPress={() => setOverlay('remove')}
        />
      </View>
      {overlay === 'details' && <ExtensionSheet extension={extension} onClose={closeOverlay} />}
      {overlay === 'remove' && <RemoveDialog extension={extension} onClose={closeOverlay} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', justifyContent: 'flex-end', marginTop: -6, paddingHorizontal: 6, paddingBottom: 4 },
});
