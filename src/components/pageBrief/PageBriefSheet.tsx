import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { closePageBrief, selectIsBriefOpen } from '../../redux/pageBrief/pageBriefSlice';
import { BottomSheet } from '../BottomSheet';
import { AvailabilityChip } from './AvailabilityChip';
import { BriefActions } from './BriefActions';
import { BriefContent } from './BriefContent';
import { BriefOptionControls } from './BriefOptionControls';

/** Mounted once for the whole app. `openPageBrief` opens it. */
export function PageBriefSheet() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOpen = useAppSelector(selectIsBriefOpen);
  return (
    isOpen && (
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
