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
      <SampleSitesSection />
      <SampleFileSection />
      <TestLoginsSection />
      <ConnectionSection />
      <StoreSection />
      <SystemSection />
      <ModelSection />
      <SampleExtensionSection />
    </aside>
  );
}
