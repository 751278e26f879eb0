import { fireEvent, screen } from '@testing-library/react-native';
import { createTestStore } from '../../../tests/support/createTestStore';
import {
  createProfileRecord,
  createStoreWithLibrary,
  createStoreWithRecords,
  getLibraryTree,
  seedProfile,
} from '../../../tests/support/libraryFixtures';
import { renderWithProviders } from '../../../tests/support/renderWithProviders';
import { pressButton, pressButtons } from '../../../tests/support/screenActions';
import { selectProfiles, selectSources } from '../../redux/library/librarySelectors';
import { addSource } from '../../redux/library/profileThunks';
import { selectCurrentLocation } from '../../redux/libraryLocation/libraryLocationSelectors';
import { ProfilePickerSheet } from './ProfilePickerSheet';

function renderPicker(store) {
  renderWithProviders(<ProfilePickerSheet onClose={jest.fn()} />, { store });
}

function submitName(label, name) {
  fireEvent.changeText(screen.getByLabelText(label), name);
  fireEvent(screen.getByLabelText(label), 'submitEditing');
}

test('profiles are grouped under their sources', () => {
  const store = createStoreWithLibrary([]);
  seedProfile(store, [], 'Home', 'firefox');
  seedProfile(store, [], 'Personal', 'chrome');

  renderPicker(store);

  expect(screen.getByLabelText('Profiles')).toHaveTextContent(/Chrome.*Work.*Personal.*Firefox.*Home/);
});

test('a tap opens a profile', () => {
  const store = createStoreWithLibrary([]);
  seedProfile(store, [], 'Home');
  renderPicker(store);

  fireEvent.press(screen.getByRole('radio', { name: 'Home', checked: false }));

  expect(selectCurrentLocation(store.getState()).profileId).toBe('Home');
});

test('a profile is created under a new custom source, and opened', async () => {
  const store = createTestStore();
  renderPicker(store);

  await pressButton('New profile');
  await pressButton('Another browser');
  submitName('Browser name', 'Arc');
  submitName('Profile name', 'Research');

  const [profile] = selectProfiles(store.getState());
  expect(selectSources(store.getState()).at(-1)).toMatchObject({ id: profile.sourceId, name: 'Arc' });
  expect(selectCurrentLocation(store.getState()).profileId).toBe(profile.id);
});

test('a renamed profile shows its new name', async () => {
  renderPicker(createStoreWithLibrary([]));

  await pressButton('Options for profile Work');
  await pressButton('Rename profile');
  submitName('Profile name', 'Office');

  expect(screen.getByRole('radio', { name: 'Office' })).toBeChecked();
});

test('a name that is taken is explained beside the field', async () => {
  renderPicker(createStoreWithLibrary([]));

  await pressButton('New profile');
  await pressButton('Chrome');
  submitName('Profile name', 'work');

  expect(screen.getByText('This browser already has a profile with that name.')).toBeOnTheScreen();
});

test('deleting a profile first counts its content', async () => {
  renderPicker(createStoreWithLibrary([{ News: ['Alpha', 'Beta'] }]));

  await pressButton('Options for profile Work');
  await pressButton('Delete profile');

  expect(screen.getByLabelText('Delete “Work”?')).toHaveTextContent(/1 folder.*2 bookmarks/);
});

test('deleting a custom source removes it with its profiles', async () => {
  const store = createTestStore();
  const [source] = store.dispatch(addSource({ name: 'Arc' })).value.records.sources;
  seedProfile(store, ['Alpha'], 'Work', source.id);
  renderPicker(store);

  await pressButton('Options for browser Arc');
  await pressButton('Delete browser');
  await pressButton('Delete');

  expect(screen.getByText('No profiles yet')).toBeOnTheScreen();
});

test('same-named profiles from two phones are numbered, and the banner merges them', async () => {
  const profiles = ['first', 'second'].map(id => createProfileRecord(id, { name: 'Personal' }));
  renderPicker(createStoreWithRecords({ profiles }));
  expect(screen.getByRole('radio', { name: 'Personal (2)' })).toBeOnTheScreen();

  await pressButtons('Review', 'Merge');

  expect(screen.getByRole('radio')).toHaveAccessibleName('Personal');
});

test("a profile's menu merges it into the chosen profile", async () => {
  const store = createStoreWithLibrary(['Alpha']);
  seedProfile(store, ['Beta'], 'Home', 'firefox');
  renderPicker(store);

  await pressButtons('Options for profile Work', 'Merge into another profile', 'Firefox · Home', 'Merge');

  expect(getLibraryTree(store, 'Home')).toEqual(['Beta', 'Alpha']);
});

test('a built-in source has no options', () => {
  renderPicker(createStoreWithLibrary([]));

  expect(screen.queryByRole('button', { name: 'Options for browser Chrome' })).not.toBeOnTheScreen();
});
