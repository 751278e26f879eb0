import FilePlus from 'lucide-react-native/icons/file-plus';
import Puzzle from 'lucide-react-native/icons/puzzle';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectExtensions } from '../../redux/extensions/extensionsSlice';
import { pickExtension, type PickResult } from '../../redux/extensions/extensionThunks';
import { ExtensionCard } from './components/ExtensionCard';
import { FailureDialog } from './components/FailureDialog';
import { ReviewSheet } from './components/ReviewSheet';

export function ExtensionsScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const extensions = useAppSelector(selectExtensions);
  const [isPicking, setIsPicking] = useState(false);
  const [result, setResult] = useState<PickResult | null>(null);
  const clearResult = () => setResult(null);

  async function pickFile() {
    setIsPicking(true);
    setResult(await dispatch(pickExtension()));
    setIsPicking(false);
  }

  return (
    <Screen
      title={t('extensions.title')}
      footer={<Button label={t('extensions.pickFile')} icon={FilePlus} isBusy={isPicking} onPress={pickFile} />}
    >
      {extensions.map(extension => (
        <ExtensionCard key={extension.id} extension={extension} />
      ))}
      {extensions.length === 0 ? (
        <EmptyState icon={Puzzle} title={t('extensions.empty.title')} message={t('extensions.empty.message')} />
      ) : (
        <AppText variant="secondary" color="textMuted" isCentered>
          {t('extensions.footnote')}
        </AppText>
      )}
      {result?.ok === true && <ReviewSheet extension={result.value} onClose={clearResult} />}
      {result?.ok === false && <FailureDialog failure={result.error} onClose={clearResult} />}
    </Screen>
  );
}
