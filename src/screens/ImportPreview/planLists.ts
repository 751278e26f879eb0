/** The lists of an `ImportPlan` that the preview shows, in display order. */
export const PLAN_LIST_NAMES = ['added', 'duplicates', 'removed', 'skipped'] as const;

export type PlanListName = (typeof PLAN_LIST_NAMES)[number];
