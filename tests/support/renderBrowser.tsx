import { renderAsync } from '@testing-library/react-native';
import { AppProviders } from '../../src/components/AppProviders';
import { PromptHost } from '../../src/components/prompts/PromptHost';
import { AppNavigator } from '../../src/navigation/AppNavigator';
import { openUrl } from '../../src/redux/tabs/openUrl';
import { createTestServices } from './createTestServices';
import { createTestStore } from './createTestStore';
import { seedProfile } from './libraryFixtures';
import { setTier } from './setTier';

/**
 * Renders the screens without the app's root hooks and sheets. The tab titled "Alpha" shows
 * https://alpha.example/, and the last tab is active. `bookmarks` is a tree literal.
 */
export async function renderBrowser({ tabTitles = [], bookmarks = null, tier = 'free' } = {}) {
  const services = createTestServices();
  const store = createTestStore(services);
  setTier(store, tier);
  if (bookmarks) {
    seedProfile(store, bookmarks);
  }
  for (const title of tabTitles) {
    const url = `https://${title.toLowerCase()}.example/`;
    services.pages.setSite(url, { title });
    await store.dispatch(openUrl(url, 'newTab', { title }));
  }
  await renderAsync(
    <AppProviders store={store} services={services}>
      <AppNavigator />
      <PromptHost />
    </AppProviders>,
  );
  return { store, services };
}
