import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../tests/support/renderWithProviders';
import { Button } from '../components/Button';
import { Screen } from '../components/Screen';
import { useDiscardGuard } from './useDiscardGuard';

const Stack = createNativeStackNavigator();

function HomeScreen({ navigation }) {
  return <Screen title="Home" footer={<Button label="Edit" onPress={() => navigation.navigate('Form')} />} />;
}

function FormScreen({ navigation, route }) {
  const guard = useDiscardGuard(route.params.hasUnsavedText);
  function saveForm() {
    guard.allowLeaving();
    navigation.goBack();
  }
  return (
    <Screen title="Form" footer={<Button label="Save" onPress={saveForm} />}>
      {guard.dialog}
    </Screen>
  );
}

test.each([
  ['an unchanged form closes without a question', false, ['Back'], 'Home'],
  ['leaving unsaved text asks first', true, ['Back'], 'Discard your changes?'],
  ['Keep editing stays on the form', true, ['Back', 'Keep editing'], 'Form'],
  ['Discard leaves the form', true, ['Back', 'Discard'], 'Home'],
  ['saving leaves without a question', true, ['Save'], 'Home'],
])('%s', (_name, hasUnsavedText, buttonNames, expectedHeading) => {
  renderWithProviders(
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Home" component={HomeScreen} />
      <Stack.Screen name="Form" component={FormScreen} initialParams={{ hasUnsavedText }} />
    </Stack.Navigator>,
  );

  for (const name of ['Edit', ...buttonNames]) {
    fireEvent.press(screen.getByRole('button', { name }));
  }

  expect(screen.getByRole('heading')).toHaveTextContent(expectedHeading);
});
