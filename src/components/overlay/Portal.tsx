import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { useContext, useId, useLayoutEffect, type PropsWithChildren } from 'react';
import { Keyboard } from 'react-native';
import { OverlayRegistryContext } from './overlayContexts';

/** Renders `children` in a layer of the `OverlayHost`, with the app's contexts and the owner's navigation and route. */
export function Portal({ children }: PropsWithChildren) {
  const id = useId();
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const registry = useContext(OverlayRegistryContext);
  if (!registry) {
    throw new Error('Portal must be rendered inside an OverlayHost');
  }

  useLayoutEffect(() => {
    // A covered field must not keep receiving keystrokes. This runs before a field in the layer takes the focus.
    Keyboard.dismiss();
    return () => registry.removeLayer(id);
  }, [registry, id]);

  useLayoutEffect(() => {
    registry.setLayer(
      id,
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>{children}</NavigationRouteContext>
      </NavigationContext>,
    );
  }, [registry, id, navigation, route, children]);

  return null;
}
