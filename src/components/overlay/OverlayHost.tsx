import { useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IsCoveredContext, OverlayRegistryContext, type OverlayRegistry } from './overlayContexts';

/**
 * Stacks every open `Overlay` above `children`, in the order of opening. React Native's `Modal` cannot do this: iOS
 * refuses to present a sibling modal, or any modal while another is being dismissed.
 */
export function OverlayHost({ children }: PropsWithChildren) {
  const [layers, setLayers] = useState<ReadonlyMap<string, ReactNode>>(new Map());
  const registry = useMemo<OverlayRegistry>(
    () => ({
      setLayer: (id, content) => setLayers(current => new Map(current).set(id, content)),
      removeLayer: id => setLayers(current => new Map([...current].filter(([layerId]) => layerId !== id))),
    }),
    [],
  );
  return (
    <OverlayRegistryContext value={registry}>
      <Layer isCovered={layers.size > 0}>{children}</Layer>
      {[...layers].map(([id, content], index) => (
        <Layer key={id} isCovered={index < layers.size - 1}>
          {content}
        </Layer>
      ))}
    </OverlayRegistryContext>
  );
}

function Layer({ isCovered, children }: PropsWithChildren<{ isCovered: boolean }>) {
  return (
    // A collapsable view would be created and removed with `aria-hidden`, which reparents the native screens.
    <View collapsable={false} aria-hidden={isCovered} style={StyleSheet.absoluteFill}>
      <IsCoveredContext value={isCovered}>{children}</IsCoveredContext>
    </View>
  );
}
