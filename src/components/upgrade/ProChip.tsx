import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsPro } from '../../redux/entitlement/entitlementSlice';
import { Chip } from '../Chip';

/** Marks the account while it is on the paid tier. */
export function ProChip() {
  const { t } = useTranslation();
  return useAppSelector(selectIsPro) && <Chip label={t('pro.chip')} />;
}
