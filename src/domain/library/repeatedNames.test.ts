import { createLibrary, createProfileRecord } from '../../../tests/support/libraryFixtures';
import { listProfiles } from './profiles';
import { findSource } from './sources';

test.each([
  { storedNames: ['Work', 'Work', 'work'], expectedNames: ['Work', 'Work (2)', 'work (3)'] },
  { storedNames: ['Work', 'Work', 'Work (2)'], expectedNames: ['Work', 'Work (3)', 'Work (2)'] },
])('profiles created as $storedNames are listed as $expectedNames', ({ storedNames, expectedNames }) => {
  const profiles = storedNames.map((name, index) => createProfileRecord(`id-${index}`, { name, createdAt: index }));

  const library = createLibrary({ profiles: profiles.reverse() });

  expect(listProfiles(library).map(profile => profile.name)).toEqual(expectedNames);
});

test('profiles of two sources keep the same name', () => {
  const profiles = [createProfileRecord('Work'), createProfileRecord('other', { name: 'Work', sourceId: 'safari' })];

  expect(listProfiles(createLibrary({ profiles }))).toMatchObject([{ name: 'Work' }, { name: 'Work' }]);
});

test('of two same-named sources, the one with the greater id is numbered', () => {
  const sources = ['b', 'a'].map(id => ({ id, name: 'Arc', isCustom: true, updatedAt: 1, deleted: false }));

  const library = createLibrary({ sources });

  expect([findSource(library, 'a').name, findSource(library, 'b').name]).toEqual(['Arc', 'Arc (2)']);
});
