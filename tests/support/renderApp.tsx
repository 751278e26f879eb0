import { render, screen, waitFor } from '@testing-library/react-native';
import { App } from '../../App';
import { i18n } from '../../src/i18n/i18n';
import { createTestServices } from './createTestServices';
import { pressButton } from './screenActions';

/** Renders the whole app and waits until startup has ended. Pass the same `services` again to simulate a relaunch. */
export async function renderApp(services = createTestServices()) {
  const { unmount } = render(<App services={services} />);
  await waitFor(() => expect(screen.queryByLabelText(i18n.t('general.launching'))).not.toBeOnTheScreen());
  return { services, unmount };
}

export async function renderAppAtLibrary(services = createTestServices()) {
  const app = await renderApp(services);
  await pressButton('Show library');
  return app;
}
