/** Returns an `updatedAt` that outranks `previousUpdatedAt`, even if the clock is behind. */
export function getNextUpdatedAt(previousUpdatedAt: number | undefined, now: number): number {
  return Math.max(now, (previousUpdatedAt ?? 0) + 1);
}
