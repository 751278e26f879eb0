import { useState } from 'react';
import { setTestPurchaseState } from '../../firebase/testPurchases';
import type { FakeStoreOutcome } from '../../standIns/fakeBilling';
import { previewServices } from '../services/previewServices';

const OUTCOMES: readonly { outcome: FakeStoreOutcome; label: string }[] = [
  { outcome: 'success', label: 'succeeds' },
  { outcome: 'cancelled', label: 'is cancelled' },
  { outcome: 'storeFailed', label: 'fails' },
  { outcome: 'pending', label: 'waits for approval' },
  { outcome: 'interrupted', label: 'hangs until you reload' },
];

/** Changes this phone's subscription in the store, and verifies it without waiting for the app's next check. */
async function changeSubscription(state: 'renewed' | 'refunded' | 'lapsed'): Promise<string> {
  const { billing, cloud } = previewServices;
  const receipt = await billing.current();
  if (receipt === null) {
    return 'This phone has no subscription.';
  }
  await setTestPurchaseState(receipt.token, state);
  if (state !== 'renewed') {
    await billing.removeReceipt();
  }
  const result = await cloud.entitlements.verifyEntitlement();
  return `The subscription is ${state}. ${result.ok ? `The tier is ${result.value.tier}.` : 'It is not verified yet.'}`;
}

export function StoreSection() {
  const [message, setMessage] = useState('');
  return (
    <section>
      <h2>Fake store</h2>
      <label>
        A purchase{' '}
        <select onChange={event => previewServices.billing.setOutcome(OUTCOMES[event.target.selectedIndex].outcome)}>
          {OUTCOMES.map(({ outcome, label }) => (
            <option key={outcome}>{label}</option>
          ))}
        </select>
      </label>
      <button onClick={() => changeSubscription('renewed').then(setMessage)}>Renew the subscription</button>
      <button onClick={() => changeSubscription('refunded').then(setMessage)}>Refund the subscription</button>
      <button onClick={() => changeSubscription('lapsed').then(setMessage)}>Let the subscription lapse</button>
      {message && <output>{message}</output>}
    </section>
  );
}
