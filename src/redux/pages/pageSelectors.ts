import { createSelector } from '@reduxjs/toolkit';
import { hasCoveredDocument, type PageLoad } from '../../domain/page/pageLoad';
import { selectIsAppHidden } from '../appState/appStateSlice';
import { selectEmulation } from '../emulations/emulationsSlice';
import type { RootState } from '../rootReducer';
import { selectActiveTab, selectTab } from '../tabs/tabsSlice';
import { selectIsPageAreaVisible, selectLivePage } from './pagesSlice';

export interface Page {
  /** The address of what the tab displays. `Tab.url` differs from it after configuration sync has changed the tab. */
  readonly url: string;
  readonly title: string;
  /** `idle`: the tab has no page view. */
  readonly status: 'idle' | 'loading' | 'loaded' | 'failed';
  /** From 0 to 1. */
  readonly progress: number;
  /** The tab displays a document that came from `url`. */
  readonly isCommitted: boolean;
  readonly canGoBack: boolean;
  readonly canGoForward: boolean;
  /** A field of the top frame holds text that the user typed. */
  readonly hasTypedText: boolean;
}

function getStatus(load: PageLoad | undefined): Page['status'] {
  if (!load) {
    return 'idle';
  }
  if (load.failure) {
    return 'failed';
  }
  return load.progress < 1 ? 'loading' : 'loaded';
}

export function selectPageLoad(state: RootState, tabId: string): PageLoad | undefined {
  return selectLivePage(state, tabId)?.load;
}

export const selectPage = createSelector(
  [
    (state: RootState, tabId: string) => selectTab(state, tabId),
    selectPageLoad,
    (state: RootState, tabId: string) => selectLivePage(state, tabId)?.hasTypedText ?? false,
  ],
  (tab, load, hasTypedText): Page => ({
    url: load?.url ?? tab?.url ?? '',
    title: (load && load.url !== tab?.url ? load.title : tab?.title) ?? '',
    status: getStatus(load),
    progress: load?.progress ?? 0,
    isCommitted: load?.isCommitted ?? false,
    canGoBack: load ? load.canGoBack || hasCoveredDocument(load) : false,
    canGoForward: load?.canGoForward ?? false,
    hasTypedText,
  }),
);

/** Whether the tab is the active one in a visible app. Another screen may cover it. */
export function selectIsTabInForeground(state: RootState, tabId: string): boolean {
  return selectActiveTab(state).id === tabId && !selectIsAppHidden(state);
}

export function selectIsTabShown(state: RootState, tabId: string): boolean {
  return selectIsTabInForeground(state, tabId) && selectIsPageAreaVisible(state);
}

export function selectTabEmulation(state: RootState, tabId: string) {
  return selectEmulation(state, selectTab(state, tabId)?.emulationId ?? null);
}
