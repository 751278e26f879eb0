export type RowPosition = 'first' | 'middle' | 'last' | 'only';

/** Returns which corners of its card the row at `index` draws, for a list that cannot be wrapped in a `Card`. */
export function getRowPosition(index: number, rowCount: number): RowPosition {
  if (rowCount === 1) {
    return 'only';
  }
  if (index === 0) {
    return 'first';
  }
  return index === rowCount - 1 ? 'last' : 'middle';
}
