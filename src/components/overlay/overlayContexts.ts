import { createContext, type ReactNode } from 'react';

export interface OverlayRegistry {
  /** Adds the layer `id` on top, or replaces its `content` without reordering it. */
  setLayer(id: string, content: ReactNode): void;
  removeLayer(id: string): void;
}

export const OverlayRegistryContext = createContext<OverlayRegistry | null>(null);

/** Whether an overlay lies above the consumer. */
export const IsCoveredContext = createContext(false);
