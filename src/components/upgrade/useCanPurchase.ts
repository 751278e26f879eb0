import { useServices } from '../../hooks/useServices';

/** A purchase needs a store to sell it and a server to verify it. */
export function useCanPurchase(): boolean {
  const { billing, cloud } = useServices();
  return billing !== null && cloud !== null;
}
