import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { closePageBrief, selectIsBriefOpen } from '../../redux/pageBrief/pageBriefSlice';
import { selectCurrentPrompt } from '../../redux/prompts/promptsSlice';
import { BottomSheet } from '../BottomSheet';
import { AvailabilityChip } from './AvailabilityChip';
import { BriefActions } from './BriefActions';
import { BriefContent } from './BriefContent';
import { BriefOptionControls } from './BriefOptionControls';

/** Mounted once for the whole app. `openPageBrief` opens it, and a prompt such as cloud consent hides it meanwhile. */
export function PageBriefSheet() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOpen = useAppSelector(selectIsBriefOpen);
  const currentPrompt = useAppSelector(selectCurrentPrompt);
  return (
    isOpen &&
    !currentPrompt && (
      <BottomSheet
        title={t('pageBrief.title')}
        headerAction={<AvailabilityChip />}
        footer={<BriefActions />}
        onClose={() => dispatch(closePageBrief())}
      >
        <BriefOptionControls />
        <BriefContent />
      </BottomSheet>
    )
  );
}
