/** The description of each sample site, by the first label of its host. */
export const SAMPLE_SITES = {
  rail: 'An article, links and a form',
  oven: 'A second host, for routing rules',
  radio: 'An audio player',
  device: 'Screen size and user agent',
  down: 'Drops the connection',
  slow: 'Never responds',
} as const;

/** Returns the URL of `path` on the site `siteName`, on the port of the preview at `previewUrl`. */
export function getSiteUrl(previewUrl: string, siteName: string, path = '/'): string {
  return `http://${siteName}.localhost:${new URL(previewUrl).port}${path}`;
}
