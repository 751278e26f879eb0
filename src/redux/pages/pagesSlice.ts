import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  applyLoadEvent,
  blockRedirect,
  createPageLoad,
  restoreDocument,
  startAppRequest,
  type LoadEvent,
} from '../../domain/page/pageLoad';
import type { TextReply } from '../../domain/page/pageMessage';
import type { PageViewHandle } from '../../services/browser/PageView';
import { navigationRequested, tabRemoved } from '../tabs/tabsSlice';
import type { LivePage } from './livePage';

interface PagesState {
  /** In creation order, because React would detach a view to reorder it. */
  livePages: LivePage[];
  /** No other screen covers the Browser screen. */
  isAreaVisible: boolean;
  useCount: number;
}

type TabAction<Fields = unknown> = PayloadAction<{ tabId: string } & Fields>;

const initialState: PagesState = { livePages: [], isAreaVisible: false, useCount: 0 };

function findPage(state: PagesState, tabId: string): LivePage | undefined {
  return state.livePages.find(page => page.tabId === tabId);
}

/** Returns a reducer that updates the tab's page. A late event of a discarded page is ignored. */
function createPageReducer<Fields>(updatePage: (page: LivePage, fields: Fields) => void) {
  return (state: PagesState, { payload }: TabAction<Fields>) => {
    const page = findPage(state, payload.tabId);
    if (page) {
      updatePage(page, payload);
    }
  };
}

function requestLoad(page: LivePage, url: string): void {
  page.load = startAppRequest(page.load, url);
  page.requestCount += 1;
  page.hasCrashed = false;
  page.gesture = 'loadRequest';
}

function discardPage(state: PagesState, tabId: string): void {
  state.livePages = state.livePages.filter(page => page.tabId !== tabId);
}

/** None of this is stored, so a restored tab has no page until it is opened. */
export const pagesSlice = createSlice({
  name: 'pages',
  initialState,
  reducers: {
    areaVisibilityChanged(state, action: PayloadAction<boolean>) {
      state.isAreaVisible = action.payload;
    },
    /** Creates the tab's page at `url` unless it has one, and moves an offscreen page to the screen if `isShown`. */
    pageUsed(state, { payload }: TabAction<{ url: string; viewId: string; isShown: boolean }>) {
      const { tabId, url, viewId, isShown } = payload;
      const page = findPage(state, tabId);
      state.useCount += 1;
      if (page && !(page.isOffscreen && isShown)) {
        page.lastUseIndex = state.useCount;
        return;
      }
      discardPage(state, tabId);
      state.livePages.push({
        tabId,
        viewId,
        view: null,
        isOffscreen: !state.isAreaVisible,
        load: createPageLoad(page?.load.url ?? url),
        requestCount: 0,
        lastUseIndex: state.useCount,
        hasTypedText: false,
        hasCrashed: false,
        gesture: 'loadRequest',
      });
    },
    pageDiscarded: (state, { payload: tabId }: PayloadAction<string>) => discardPage(state, tabId),
    viewAttached: createPageReducer((page, { view }: { view: PageViewHandle }) => {
      page.view = view;
      page.load = createPageLoad(page.load.url);
    }),
    viewReplaced: createPageReducer((page, { viewId }: { viewId: string }) => {
      Object.assign(page, { viewId, view: null, load: createPageLoad(page.load.url) });
    }),
    /** Replaces the view after a first crash. After a second one, the page has no view until the user retries. */
    viewCrashed: createPageReducer((page, { viewId }: { viewId: string }) => {
      const load = createPageLoad(page.load.url);
      page.load = page.hasCrashed ? applyLoadEvent(load, { type: 'failed', failure: 'crashed' }) : load;
      Object.assign(page, { viewId, view: null, hasCrashed: true });
    }),
    loadEventReceived: createPageReducer((page, { event }: { event: LoadEvent }) => {
      // Unlike a new object, this keeps the identity of a `load` that the event does not change.
      Object.assign(page.load, applyLoadEvent(page.load, event));
    }),
    redirectRefused: createPageReducer((page, { url }: { url: string }) => {
      page.load = blockRedirect(page.load, url);
    }),
    /** The view has already reached `url`. Removing the view unloads that document. */
    redirectDetected: createPageReducer((page, { url, viewId }: { url: string; viewId: string }) => {
      Object.assign(page, { viewId, view: null, load: blockRedirect(createPageLoad(page.load.url), url) });
    }),
    reloadRequested: createPageReducer(page => requestLoad(page, page.load.url)),
    documentRestored: createPageReducer(page => {
      page.load = restoreDocument(page.load);
    }),
    typedTextChanged: createPageReducer((page, { hasTypedText }: Pick<LivePage, 'hasTypedText'>) => {
      page.hasTypedText = hasTypedText;
    }),
    gestureChanged: createPageReducer((page, { gesture }: Pick<LivePage, 'gesture'>) => {
      page.gesture = gesture;
    }),
  },
  extraReducers: builder => {
    builder
      .addCase(tabRemoved, (state, { payload: tabId }) => discardPage(state, tabId))
      .addCase(navigationRequested, (state, { payload: { tabId, url } }) => {
        const page = findPage(state, tabId);
        if (url === '') {
          discardPage(state, tabId);
        } else if (page) {
          requestLoad(page, url);
        }
      });
  },
  selectors: {
    selectLivePages: state => state.livePages,
    selectLivePage: findPage,
    selectIsPageAreaVisible: state => state.isAreaVisible,
  },
});

/** Changes no state: `readPageText` listens for it. */
export const textReplyReceived = createAction<{ tabId: string; reply: TextReply }>('pages/textReplyReceived');

export const {
  areaVisibilityChanged,
  pageUsed,
  pageDiscarded,
  viewAttached,
  viewReplaced,
  viewCrashed,
  loadEventReceived,
  redirectRefused,
  redirectDetected,
  reloadRequested,
  documentRestored,
  typedTextChanged,
  gestureChanged,
} = pagesSlice.actions;
export const { selectLivePages, selectLivePage, selectIsPageAreaVisible } = pagesSlice.selectors;
