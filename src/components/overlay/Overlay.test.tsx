import { useRoute } from '@react-navigation/native';
import { act, fireEvent, screen } from '@testing-library/react-native';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { Text } from 'react-native';
import { mockAndroidBack } from '../../../tests/support/mockAndroidBack';
import { renderWithProviders } from '../../../tests/support/renderWithProviders';
import { pressButton } from '../../../tests/support/screenActions';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { showToast } from '../../redux/toast/toastSlice';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { ConfirmDialog } from '../ConfirmDialog';
import { MenuSheet } from '../MenuSheet';

afterEach(() => jest.restoreAllMocks());

function SheetOpener({ title, children }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label={`Open ${title}`} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <BottomSheet title={title} onClose={() => setIsOpen(false)}>
          {children}
        </BottomSheet>
      )}
    </>
  );
}

async function openNestedSheets() {
  renderWithProviders(
    <SheetOpener title="Outer">
      <SheetOpener title="Inner" />
    </SheetOpener>,
  );
  await pressButton('Open Outer');
  await pressButton('Open Inner');
}

test('only the top overlay is exposed to screen readers', async () => {
  await openNestedSheets();

  expect(screen.getByRole('heading')).toHaveTextContent('Inner');
  expect(screen.queryByRole('button', { name: 'Open Outer' })).not.toBeOnTheScreen();
});

test('Android Back closes only the top overlay', async () => {
  const pressBack = mockAndroidBack();
  await openNestedSheets();

  pressBack();

  expect(screen.getByRole('heading')).toHaveTextContent('Outer');
});

test('a screen receives Android Back only after its overlay has closed', async () => {
  const pressBack = mockAndroidBack();
  const onBack = jest.fn();
  function ScreenWithBackHandler() {
    useHardwareBack(onBack);
    return <SheetOpener title="Sheet" />;
  }
  renderWithProviders(<ScreenWithBackHandler />);
  await pressButton('Open Sheet');

  pressBack();
  pressBack();

  expect(onBack).toHaveBeenCalledTimes(1);
});

test('pressing the scrim closes a sheet', async () => {
  renderWithProviders(<SheetOpener title="Sheet" />);
  await pressButton('Open Sheet');

  fireEvent.press(screen.getByTestId('scrim', { includeHiddenElements: true }));

  expect(screen.queryByRole('heading')).not.toBeOnTheScreen();
});

test("overlay content reads its owner's route", () => {
  function RouteName() {
    return <Text>Route {useRoute().name}</Text>;
  }

  renderWithProviders(
    <BottomSheet title="Sheet" onClose={jest.fn()}>
      <RouteName />
    </BottomSheet>,
  );

  expect(screen.getByText('Route Test')).toBeOnTheScreen();
});

test('a menu item can replace its menu with another overlay', async () => {
  function MenuThenSheet() {
    const [overlay, setOverlay] = useState('menu');
    const items = [{ icon: Pencil, label: 'Edit', onPress: () => setOverlay('editor') }];
    return (
      <>
        {overlay === 'menu' && <MenuSheet title="Menu" items={items} onClose={() => setOverlay(null)} />}
        {overlay === 'editor' && <BottomSheet title="Editor" onClose={() => setOverlay(null)} />}
      </>
    );
  }
  renderWithProviders(<MenuThenSheet />);

  await pressButton('Edit');

  expect(screen.getByRole('heading')).toHaveTextContent('Editor');
});

test('a toast raised while an overlay is open appears above it', () => {
  const { store } = renderWithProviders(<BottomSheet title="Sheet" onClose={jest.fn()} />);

  act(() => store.dispatch(showToast({ message: 'Renamed' })));

  expect(screen.getByText('Renamed')).toBeOnTheScreen();
});

test('a busy confirm dialog ignores its buttons and Android Back', async () => {
  const pressBack = mockAndroidBack();
  const onAnswer = jest.fn();
  renderWithProviders(
    <ConfirmDialog title="Sure?" confirmLabel="Delete" isBusy onConfirm={onAnswer} onCancel={onAnswer} />,
  );

  await pressButton('Delete');
  await pressButton('Cancel');
  pressBack();

  expect(onAnswer).not.toHaveBeenCalled();
});
