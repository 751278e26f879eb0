import { useEffect } from 'react';
import { scheduleVerification } from '../../redux/entitlement/scheduleVerification';
import { watchEntitlementDocument, watchEntitlementExpiry } from '../../redux/entitlement/watchEntitlement';
import { useAppDispatch } from '../useStore';

export function useEntitlement(): void {
  const dispatch = useAppDispatch();
  useEffect(() => dispatch(watchEntitlementDocument()), [dispatch]);
  useEffect(() => dispatch(watchEntitlementExpiry()), [dispatch]);
  useEffect(() => dispatch(scheduleVerification()), [dispatch]);
}
