import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import { DevPanel } from './panel/DevPanel';
import { PhoneFrame } from './PhoneFrame';
import { previewServices } from './services/previewServices';

createRoot(document.getElementById('root') ?? document.body).render(
  <>
    <PhoneFrame>
      <App services={previewServices} />
    </PhoneFrame>
    <DevPanel />
  </>,
);
