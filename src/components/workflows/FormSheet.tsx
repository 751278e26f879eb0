import { useState, type ComponentProps } from 'react';
import { BottomSheet } from '../BottomSheet';
import { DiscardDialog } from '../DiscardDialog';

interface FormSheetProps extends ComponentProps<typeof BottomSheet> {
  hasUnsavedEdits: boolean;
}

/** A `BottomSheet` that asks before it closes while `hasUnsavedEdits`. */
export function FormSheet({ hasUnsavedEdits, onClose, ...sheetProps }: FormSheetProps) {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  return (
    <>
      <BottomSheet {...sheetProps} onClose={hasUnsavedEdits ? () => setIsConfirmingDiscard(true) : onClose} />
      {isConfirmingDiscard && <DiscardDialog onDiscard={onClose} onKeepEditing={() => setIsConfirmingDiscard(false)} />}
    </>
  );
}
