import { render, screen, waitFor } from '@testing-library/react-native';
import { App } from '../../App';
import { i18n } from '../../src/i18n/i18n';
import { createTestServices } from './createTestServices';

/** Renders the whole app and waits until startup has ended. Pass the same `services` again to simulate a relaunch. */
export async function renderApp(services = createTestServices()) {
  const { unmount } = render(<App services={services} />);
  await waitFor(() => expect(screen.queryByLabelText(i18n.t('general.launching'))).not.toBeOnTheScreen());
  return { services, unmount };
}
