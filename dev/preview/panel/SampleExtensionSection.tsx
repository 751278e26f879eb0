/// <reference types="vite/client" />
import { strToU8, zipSync } from 'fflate';

const textsByPath = import.meta.glob<string>('../samples/extension/**', {
  eager: true,
  query: '?raw',
  import: 'default',
});
const entries = Object.entries(textsByPath).map(([path, text]) => [path.replace('../samples/', ''), strToU8(text)]);
const archiveUrl = URL.createObjectURL(new Blob([zipSync(Object.fromEntries(entries))]));

export function SampleExtensionSection() {
  return (
    <section>
      <h2>Sample extension</h2>
      <a href={archiveUrl} download="reading-time.zip">
        Download reading-time.zip
      </a>
      <p>Install it in Settings › Extensions. It adds a reading time to the article on rail.localhost.</p>
    </section>
  );
}
