import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { renderWithProviders } from '../support/renderWithProviders';
import { pressButton } from '../support/screenActions';

const renderError = new TypeError('title is undefined');

function renderFailingScreen() {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const Content = jest.fn(() => {
    throw renderError;
  });
  return { Content, ...renderWithProviders(<Content />) };
}

test('a render error is reported and shows the recovery screen', () => {
  const { services } = renderFailingScreen();

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  expect(services.crashReporter.reportError).toHaveBeenCalledWith(renderError);
});

test('Retry renders the screen again', async () => {
  const { Content } = renderFailingScreen();
  Content.mockImplementation(() => <Text>Recovered</Text>);

  await pressButton('Retry');

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
