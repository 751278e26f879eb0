import { ConnectionSection } from './ConnectionSection';
import { ModelSection } from './ModelSection';
import { SampleExtensionSection } from './SampleExtensionSection';
import { SampleFileSection } from './SampleFileSection';
import { SampleSitesSection } from './SampleSitesSection';
import { StoreSection } from './StoreSection';
import { SystemSection } from './SystemSection';
import { TestLoginsSection } from './TestLoginsSection';

export function DevPanel() {
  return (
    <aside className="dev-panel" aria-label="Developer tools">
      <h1>
        Peekmark preview <small>These controls stand in for the phone and its services.</small>
      </h1>
      <div className="sections">
        <SampleSitesSection />
        <SampleFileSection />
        <SampleExtensionSection />
        <SystemSection />
        <ModelSection />
        <TestLoginsSection />
        <ConnectionSection />
        <StoreSection />
      </div>
    </aside>
  );
}
