import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import type { WorkflowContent } from '../../../domain/workflows/workflow';
import { DraftSheet } from './DraftSheet';

/** Keeps the description of the last draft, so that the user can refine it after discarding that draft. */
export function DraftButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const [lastDescription, setLastDescription] = useState('');

  function reviewDraft(draft: WorkflowContent, description: string) {
    setIsOpen(false);
    setLastDescription(description);
    navigation.navigate('WorkflowEditor', { draft });
  }

  return (
    <>
      <Button label={t('workflows.draft.title')} icon={Sparkles} variant="tonal" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <DraftSheet initialDescription={lastDescription} onDraft={reviewDraft} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
