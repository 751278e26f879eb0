import { ConnectionSection } from './ConnectionSection';
import { SampleFileSection } from './SampleFileSection';
import { StoreSection } from './StoreSection';
import { TestLoginsSection } from './TestLoginsSection';

export function DevPanel() {
  return (
    <aside className="dev-panel" aria-label="Developer tools">
      <SampleFileSection />
      <TestLoginsSection />
      <ConnectionSection />
      <StoreSection />
    </aside>
  );
}
