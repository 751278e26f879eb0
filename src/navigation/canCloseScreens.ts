import type { RouteParams } from './routes';

/** Any other screen can hold a form or work in progress. */
const CLOSABLE_ROUTE_NAMES: ReadonlySet<string> = new Set<keyof RouteParams>([
  'Browser',
  'Tabs',
  'Library',
  'Workflows',
  'Settings',
  'Emulations',
  'Shortcuts',
  'Displays',
]);

/** Returns whether a shortcut or an incoming link may leave the screens of `routes` without losing any input. */
export function canCloseScreens(routes: readonly { readonly name: string }[]): boolean {
  return routes.every(route => CLOSABLE_ROUTE_NAMES.has(route.name));
}
