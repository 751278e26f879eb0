import { createRoot } from 'react-dom/client';
import { InteractionManager } from 'react-native';
import { App } from '../../App';
import { DevPanel } from './panel/DevPanel';
import { PhoneFrame } from './PhoneFrame';
import { previewServices } from './services/previewServices';

const INTERACTION_DEADLINE_MS = 50;

// Without a deadline, a list of react-native-web renders more rows in an idle callback, which Chromium can withhold
// after a wheel scroll. With one it uses a timer, as it does on a phone.
InteractionManager.setDeadline(INTERACTION_DEADLINE_MS);

createRoot(document.getElementById('root') ?? document.body).render(
  <>
    <PhoneFrame>
      <App services={previewServices} />
    </PhoneFrame>
    <DevPanel />
  </>,
);
