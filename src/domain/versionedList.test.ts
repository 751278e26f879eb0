import { appendItem, MAX_TOMBSTONE_COUNT, moveItem, removeItem, updateItem } from './versionedList';

function createList(ids) {
  return ids.reduce((list, id) => appendItem(list, { id, title: id }, 100), { items: [], tombstones: [] });
}

test('an update outranks the previous version when the clock is behind', () => {
  const list = updateItem(createList(['a']), 'a', { title: 'Renamed' }, 50);

  expect(list.items).toEqual([{ id: 'a', title: 'Renamed', order: 0, updatedAt: 101 }]);
});

test('an update that changes nothing returns the same list', () => {
  const list = createList(['a']);

  expect(updateItem(list, 'a', { title: 'a' }, 200)).toBe(list);
});

test('a removed item leaves only its id and the time', () => {
  const list = removeItem(createList(['a']), 'a', 200);

  expect(list).toEqual({ items: [], tombstones: [{ id: 'a', updatedAt: 200 }] });
});

test('an item that is added again outranks its tombstone', () => {
  const list = appendItem(removeItem(createList(['a']), 'a', 200), { id: 'a' }, 150);

  expect(list).toEqual({ items: [{ id: 'a', order: 0, updatedAt: 201 }], tombstones: [] });
});

test('the oldest tombstone is dropped at the limit', () => {
  const tombstones = Array.from({ length: MAX_TOMBSTONE_COUNT }, (_, index) => ({ id: `${index}`, updatedAt: index }));

  const list = removeItem({ ...createList(['a']), tombstones }, 'a', 5_000);

  expect(list.tombstones).toEqual([...tombstones.slice(1), { id: 'a', updatedAt: 5_000 }]);
});

test.each([
  ['a', 'c', ['b', 'c', 'a', 'd']],
  ['d', 'b', ['a', 'd', 'b', 'c']],
])('moving %s to the index of %s gives %j', (id, targetId, expectedIds) => {
  const list = moveItem(createList(['a', 'b', 'c', 'd']), id, targetId);

  expect(list.items.map(item => item.id)).toEqual(expectedIds);
});

test('a move raises updatedAt by 1 for the renumbered items only', () => {
  const list = moveItem(createList(['a', 'b', 'c']), 'a', 'b');

  expect(list.items.map(item => item.updatedAt)).toEqual([101, 101, 100]);
});
