import dayjs from 'dayjs';

const MAX_SLUG_LENGTH = 40;

/** Returns a name such as `peekmark-work-2027-01-08.html`. It is ASCII, so it needs no escaping in a path or URI. */
export function createExportFileName(
  profileName: string | undefined,
  now: number,
  partIndex = 0,
  partCount = 1,
): string {
  const unaccentedName = (profileName ?? '').normalize('NFD').replace(/[\u0300-\u036f]/g, '');
  const words = unaccentedName
    .slice(0, MAX_SLUG_LENGTH)
    .toLowerCase()
    .match(/[a-z\d]+/g) ?? ['bookmarks'];
  const partSuffix = partCount > 1 ? `-part-${partIndex + 1}-of-${partCount}` : '';
  return `peekmark-${words.join('-')}-${dayjs(now).format('YYYY-MM-DD')}${partSuffix}.html`;
}
