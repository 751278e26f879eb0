import { useState, useSyncExternalStore } from 'react';
import { TOGGLE_URL } from '../../../src/domain/quickAccess/incomingLink';
import { previewServices } from '../services/previewServices';
import { sendLink } from './sendLink';

const { notifications, window: appWindow } = previewServices;

export function SystemSection() {
  const [text, setText] = useState('');
  const { isVisible } = useSyncExternalStore(appWindow.watchState, appWindow.getState);
  return (
    <section>
      <h2>Other apps and the system</h2>
      <input
        aria-label="Link or shared text"
        placeholder="Link or shared text"
        value={text}
        onChange={event => setText(event.target.value)}
      />
      <button onClick={() => sendLink(text)}>Send from another app</button>
      <button onClick={() => sendLink(TOGGLE_URL)}>Tap the widget</button>
      {!isVisible && (
        <>
          <output>Peekmark is hidden.</output>
          <style>{'.phone { opacity: 0.15 }'}</style>
        </>
      )}
      <label>
        <input type="checkbox" onChange={event => appWindow.setSecondDisplayConnected(event.target.checked)} /> Second
        display connected
      </label>
      <label>
        <input type="checkbox" onChange={event => notifications.setPermission(!event.target.checked)} /> Notifications
        refused
      </label>
    </section>
  );
}
