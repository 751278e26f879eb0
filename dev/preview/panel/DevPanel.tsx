import { ConnectionSection } from './ConnectionSection';
import { SampleFileSection } from './SampleFileSection';
import { TestLoginsSection } from './TestLoginsSection';

export function DevPanel() {
  return (
    <aside className="dev-panel" aria-label="Developer tools">
      <SampleFileSection />
      <TestLoginsSection />
      <ConnectionSection />
    </aside>
  );
}
