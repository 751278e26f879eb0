import { createBookmarkRecord } from '../../../tests/support/libraryFixtures';
import { getAddressExcerpt } from './addressExcerpt';

const bookmark = createBookmarkRecord('Menu', { url: 'https://food.example/menu/caf%C3%A9?city=paris' });

test.each([
  ['menu', 'food.example'],
  ['food', 'food.example'],
  ['cafe', '…/café'],
  ['paris', '…/city=paris'],
])('the excerpt for the word %s is %s', (word, expectedExcerpt) => {
  expect(getAddressExcerpt(bookmark, [word])).toBe(expectedExcerpt);
});
