import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import { AppProviders } from '../../src/components/AppProviders';
import { Button } from '../../src/components/Button';
import { OffscreenPages } from '../../src/components/page/OffscreenPages';
import { PageStack } from '../../src/components/page/PageStack';
import { PromptHost } from '../../src/components/prompts/PromptHost';
import { Toast } from '../../src/components/Toast';
import { selectPage } from '../../src/redux/pages/pageSelectors';
import { ruleAdded } from '../../src/redux/routing/routingSlice';
import { openUrl } from '../../src/redux/tabs/openUrl';
import { selectActiveTab } from '../../src/redux/tabs/tabsSlice';
import { createTestServices } from './createTestServices';
import { createTestStore } from './createTestStore';

export const RAIL_URL = 'https://rail.test/';
export const OVEN_URL = 'https://oven.test/';
/** A routing rule sends it to another browser. */
export const ROUTED_URL = 'https://routed.test/';

const Stack = createNativeStackNavigator();

function PageScreen({ navigation }) {
  return (
    <>
      <PageStack />
      <Button label="Cover" onPress={() => navigation.navigate('Settings')} />
    </>
  );
}

function CoveringScreen({ navigation }) {
  return <Button label="Uncover" onPress={() => navigation.goBack()} />;
}

/** Renders the page area alone, with `RAIL_URL` in its only tab. */
export async function renderPageStack(services = createTestServices()) {
  const store = createTestStore(services);
  store.dispatch(ruleAdded({ id: 'rule', pattern: 'routed.test', target: 'external' }));
  render(
    <AppProviders store={store} services={services}>
      <OffscreenPages />
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Browser" component={PageScreen} />
        <Stack.Screen name="Settings" component={CoveringScreen} />
      </Stack.Navigator>
      <PromptHost />
      <Toast style={null} />
    </AppProviders>,
  );
  const dispatch = action => act(async () => store.dispatch(action));
  await dispatch(openUrl(RAIL_URL, 'currentTab'));
  return {
    ...services,
    store,
    dispatch,
    tabId: selectActiveTab(store.getState()).id,
    getActivePage: () => selectPage(store.getState(), selectActiveTab(store.getState()).id),
  };
}
