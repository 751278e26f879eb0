import { getDisplayHost } from '../../domain/url';
import { isolateLeftToRight } from '../../i18n/bidi';
import { ListRow } from '../ListRow';
import { SiteTile } from '../SiteTile';

/** The title is the real host, because credentials in `url` can pose as one. */
export function AddressRow({ url }: { url: string }) {
  const host = getDisplayHost(url);
  return (
    <ListRow leading={<SiteTile host={host} />} title={isolateLeftToRight(host)} subtitle={isolateLeftToRight(url)} />
  );
}
