/// <reference types="vite/client" />
import sampleHtml from '../samples/bookmarks.html?raw';
import { previewServices } from '../services/previewServices';

// The top-level links lead to the sample sites, which share the preview's port.
const html = sampleHtml.replace(/\.localhost:\d+/g, `.localhost:${window.location.port}`);
const sampleFile = new File([html], 'sample-bookmarks.html', { type: 'text/html' });
const sampleUrl = URL.createObjectURL(sampleFile);

export function SampleFileSection() {
  return (
    <section>
      <h2>Sample bookmark file</h2>
      <label>
        <input
          type="checkbox"
          onChange={event => previewServices.files.setPresetFile(event.target.checked ? sampleFile : null)}
        />{' '}
        Use it when the app asks for a file
      </label>
      <a href={sampleUrl} download={sampleFile.name}>
        Download {sampleFile.name}
      </a>
    </section>
  );
}
