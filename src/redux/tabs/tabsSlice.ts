import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { createBlankTab, tabSchema, type Tab } from '../../domain/browser/tab';
import {
  appendItem,
  createListSchema,
  findItem,
  moveItem,
  removeItem,
  updateItem,
  type ItemContent,
} from '../../domain/versionedList';
import { createId } from '../../services/createId';
import { addTimestamp } from '../addTimestamp';

export const tabsStateSchema = z
  .object({
    list: createListSchema(tabSchema),
    activeTabId: z.string(),
    /** The tabs whose page may not leave its host, because an agent or a workflow loaded it. */
    restrictedTabIds: z.array(z.string()).default([]),
  })
  .refine(({ list, activeTabId }) => findItem(list.items, activeTabId));

type TabsState = z.infer<typeof tabsStateSchema>;

function createInitialState(): TabsState {
  const tab = { ...createBlankTab(createId()), order: 0, updatedAt: 0 };
  return { list: { items: [tab], tombstones: [] }, activeTabId: tab.id, restrictedTabIds: [] };
}

function removeRestriction(state: TabsState, tabId: string): void {
  if (state.restrictedTabIds.includes(tabId)) {
    state.restrictedTabIds = state.restrictedTabIds.filter(id => id !== tabId);
  }
}

/** There is always an active tab. The thunks in tabThunks.ts enforce that, the routing rules and the tier limits. */
export const tabsSlice = createSlice({
  name: 'tabs',
  initialState: createInitialState,
  reducers: create => ({
    tabsLoaded: create.reducer((_state, action: PayloadAction<TabsState>) => action.payload),
    tabAdded: create.preparedReducer(addTimestamp<ItemContent<Tab>>, (state, { payload, meta }) => {
      state.list = appendItem(state.list, payload, meta.now);
    }),
    tabActivated: create.reducer((state, { payload: tabId }: PayloadAction<string>) => {
      const tab = findItem(state.list.items, tabId);
      if (tab) {
        state.activeTabId = tabId;
        // `background` is local to this phone, so `updatedAt` stays.
        tab.background = false;
      }
    }),
    /** The app asks the tab to load `url`. A navigation that the page itself makes is a `tabUpdated`. */
    navigationRequested: create.preparedReducer(
      addTimestamp<{ tabId: string; url: string; title: string }>,
      (state, { payload: { tabId, ...fields }, meta }) => {
        state.list = updateItem(state.list, tabId, fields, meta.now);
        removeRestriction(state, tabId);
      },
    ),
    tabRestricted: create.reducer((state, { payload: tabId }: PayloadAction<string>) => {
      state.restrictedTabIds = [...new Set([...state.restrictedTabIds, tabId])];
    }),
    restrictionRemoved: create.reducer((state, { payload: tabId }: PayloadAction<string>) => {
      removeRestriction(state, tabId);
    }),
    tabUpdated: create.preparedReducer(
      addTimestamp<{ tabId: string } & Partial<Pick<Tab, 'url' | 'title' | 'pinned' | 'emulationId'>>>,
      (state, { payload: { tabId, title, ...fields }, meta }) => {
        if (title !== undefined) {
          // An idle page can retitle itself. With `now` at 0, that cannot outrank another phone's edit or removal.
          state.list = updateItem(state.list, tabId, { title }, 0);
        }
        state.list = updateItem(state.list, tabId, fields, meta.now);
      },
    ),
    tabMoved: create.reducer((state, { payload }: PayloadAction<{ tabId: string; targetTabId: string }>) => {
      state.list = moveItem(state.list, payload.tabId, payload.targetTabId);
    }),
    tabRemoved: create.preparedReducer(addTimestamp<string>, (state, { payload: tabId, meta }) => {
      state.list = removeItem(state.list, tabId, meta.now);
      removeRestriction(state, tabId);
    }),
  }),
  selectors: {
    /** Returns the tabs in display order: the pinned ones first. */
    selectTabs: createSelector(
      (state: TabsState) => state.list.items,
      tabs => [...tabs.filter(tab => tab.pinned), ...tabs.filter(tab => !tab.pinned)],
    ),
    selectTab: (state, tabId: string) => findItem(state.list.items, tabId),
    selectActiveTab: state => findItem(state.list.items, state.activeTabId) ?? state.list.items[0],
    selectIsTabRestricted: (state, tabId: string) => state.restrictedTabIds.includes(tabId),
  },
});

export const {
  tabsLoaded,
  tabAdded,
  tabActivated,
  navigationRequested,
  tabRestricted,
  restrictionRemoved,
  tabUpdated,
  tabMoved,
  tabRemoved,
} = tabsSlice.actions;
export const { selectTabs, selectTab, selectActiveTab, selectIsTabRestricted } = tabsSlice.selectors;
