import Globe from 'lucide-react-native/icons/globe';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Source } from '../../domain/library/records';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectSources } from '../../redux/library/librarySelectors';
import { addSource } from '../../redux/library/profileThunks';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { NameDialog } from './NameDialog';

interface SourcePickerSheetProps {
  /** Receives the source that the user tapped or created. */
  onSelect(source: Source): void;
  /** Also called before `onSelect`. */
  onClose(): void;
}

export function SourcePickerSheet({ onSelect, onClose }: SourcePickerSheetProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const sources = useAppSelector(selectSources);
  const [isCreating, setIsCreating] = useState(false);

  function selectSource(source: Source) {
    onClose();
    onSelect(source);
  }

  return (
    <>
      <BottomSheet
        title={t('profiles.newProfile')}
        subtitle={t('profiles.chooseSource')}
        footer={
          <Button label={t('profiles.newSource')} variant="tonal" icon={Plus} onPress={() => setIsCreating(true)} />
        }
        onClose={onClose}
      >
        <Card>
          {sources.map(source => (
            <ListRow
              key={source.id}
              icon={Globe}
              title={source.name}
              isSingleLine
              hasChevron
              onPress={() => selectSource(source)}
            />
          ))}
        </Card>
      </BottomSheet>
      {isCreating && (
        <NameDialog
          title={t('profiles.newSource')}
          label={t('profiles.source.name')}
          duplicateNameError={t('profiles.source.nameTaken')}
          saveName={name => dispatch(addSource({ name }))}
          onSaved={change => selectSource(change.records.sources[0])}
          onClose={() => setIsCreating(false)}
        />
      )}
    </>
  );
}
