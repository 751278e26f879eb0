import { createContext, useContext, useState, type ReactNode } from 'react';
import { View } from 'react-native';

/** More rows than a tablet shows at once. */
const MOUNT_DISTANCE_ROWS = 9;

export const TopRowIndexContext = createContext(0);

interface LazyCellProps {
  rowIndex: number;
  width: number;
  height: number;
  children: ReactNode;
}

/**
 * A sortable layout needs all its cells, so it cannot be a virtualized list. This cell stays empty until it nears the
 * viewport. It then keeps `children`, because a drag can carry them far from `rowIndex`.
 */
export function LazyCell({ rowIndex, width, height, children }: LazyCellProps) {
  const isNearViewport = Math.abs(rowIndex - useContext(TopRowIndexContext)) <= MOUNT_DISTANCE_ROWS;
  const [isMounted, setIsMounted] = useState(isNearViewport);
  if (isNearViewport && !isMounted) {
    setIsMounted(true);
  }
  return <View style={{ width, height }}>{isMounted && children}</View>;
}
