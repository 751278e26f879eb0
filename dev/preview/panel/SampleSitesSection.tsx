import { getSiteUrl, SAMPLE_SITES } from '../../sites/sampleSites';

export function SampleSitesSection() {
  return (
    <section>
      <h2>Sample sites</h2>
      {Object.entries(SAMPLE_SITES).map(([siteName, description]) => (
        <p key={siteName}>
          <code>{new URL(getSiteUrl(location.href, siteName)).host}</code>
          <br />
          {description}
        </p>
      ))}
      <p>Pages are iframes here. Other sites may refuse to appear, and they do not run the app’s scripts.</p>
    </section>
  );
}
