import { createStore } from '../../src/redux/createStore';
import { loadStoredState } from '../../src/redux/startup/startupThunks';
import { createTestServices } from './createTestServices';

/** Returns a store that neither reads nor writes storage. */
export function createTestStore(services = createTestServices()) {
  return createStore(services);
}

/** Returns a store that has loaded `services.storage` and saves to it, as at an app launch. */
export async function launchTestStore(services = createTestServices()) {
  const store = createStore(services);
  await store.dispatch(loadStoredState());
  return store;
}

export { waitUntilSaved, waitUntilState } from '../../dev/waitUntilState';
