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
  .object({ list: createListSchema(tabSchema), activeTabId: z.string() })
  .refine(({ list, activeTabId }) => findItem(list.items, activeTabId));

type TabsState = z.infer<typeof tabsStateSchema>;

function createInitialState(): TabsState {
  const tab = { ...createBlankTab(createId()), order: 0, updatedAt: 0 };
  return { list: { items: [tab], tombstones: [] }, activeTabId: tab.id };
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
      },
    ),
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
  },
});

export const { tabsLoaded, tabAdded, tabActivated, navigationRequested, tabUpdated, tabMoved, tabRemoved } =
  tabsSlice.actions;
export const { selectTabs, selectTab, selectActiveTab } = tabsSlice.selectors;
