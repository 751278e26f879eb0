import { useState } from 'react';
import { previewServices } from '../services/previewServices';

export function ConnectionSection() {
  const [requestTime, setRequestTime] = useState<string | null>(null);

  function rejectNextWrite() {
    previewServices.cloud.libraryTransport.rejectNextWrite();
    setRequestTime(new Date().toLocaleTimeString());
  }

  return (
    <section>
      <h2>Connection</h2>
      <label>
        <input type="checkbox" onChange={event => previewServices.network.setForcedOffline(event.target.checked)} />{' '}
        Offline
      </label>
      <button onClick={rejectNextWrite}>Reject the next write</button>
      {requestTime && <output>The server rejects the first write after {requestTime}.</output>}
    </section>
  );
}
