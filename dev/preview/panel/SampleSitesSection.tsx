import { getSiteUrl, SAMPLE_SITES } from '../../sites/sampleSites';
import { sendLink } from './sendLink';

export function SampleSitesSection() {
  return (
    <section>
      <h2>Sample sites</h2>
      {Object.entries(SAMPLE_SITES).map(([siteName, description]) => {
        const url = getSiteUrl(location.href, siteName);
        return (
          <button key={siteName} className="site" onClick={() => sendLink(url)}>
            {new URL(url).host} <small>{description}</small>
          </button>
        );
      })}
      <p>Pages are iframes here. Other sites may refuse to appear, and they do not run the app’s scripts.</p>
    </section>
  );
}
