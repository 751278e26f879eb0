import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { BriefOptions } from '../../domain/ai/briefOptions';
import { isBlankTab, type Tab } from '../../domain/browser/tab';
import type { GenerationFailure } from '../../services/ai/LanguageModel';
import { navigationRequested, tabActivated, tabRemoved } from '../tabs/tabsSlice';

export type BriefFailure =
  | Exclude<GenerationFailure, 'cancelled' | 'consentDenied' | 'deviceUnavailable'>
  | 'noPage'
  | 'noSelection'
  | 'unreadablePage';

export type BriefStatus =
  | { state: 'checking' | 'unavailable' | 'idle' | 'reading' | 'cancelled' }
  | { state: 'generating'; progress?: number }
  | { state: 'done'; result: string; isTruncated: boolean }
  | { state: 'error'; failure: BriefFailure };

interface PageBriefState {
  /** The tab that the sheet is open for, or `null` while it is closed. */
  tabId: string | null;
  isTabBlank: boolean;
  options: BriefOptions;
  deviceModel: 'checking' | 'ready' | 'unavailable';
  /** The request in progress. It aborts itself when this changes. */
  requestId: string | null;
  status: BriefStatus;
  /** The finished briefs by `getOptionsKey`, so that returning to a mode needs no new request. */
  finishedBriefs: Partial<Record<string, BriefStatus>>;
}

const IDLE: BriefStatus = { state: 'idle' };
const NO_PAGE: BriefStatus = { state: 'error', failure: 'noPage' };
const DEVICE_STATUSES = { checking: { state: 'checking' }, unavailable: { state: 'unavailable' } } as const;

const initialState: PageBriefState = {
  tabId: null,
  isTabBlank: false,
  options: { mode: 'summarize', scope: 'page', backend: 'device' },
  deviceModel: 'checking',
  requestId: null,
  status: IDLE,
  finishedBriefs: {},
};

function getOptionsKey({ mode, scope, backend }: BriefOptions): string {
  return [mode, scope, backend].join();
}

export const pageBriefSlice = createSlice({
  name: 'pageBrief',
  initialState,
  reducers: {
    briefOpened: (_state, { payload: tab }: PayloadAction<Tab>) => ({
      ...initialState,
      tabId: tab.id,
      isTabBlank: isBlankTab(tab),
    }),
    closePageBrief: () => initialState,
    deviceModelChecked(state, { payload: isReady }: PayloadAction<boolean>) {
      state.deviceModel = isReady ? 'ready' : 'unavailable';
    },
    setBriefOptions(state, action: PayloadAction<Partial<BriefOptions>>) {
      const options = { ...state.options, ...action.payload };
      if (getOptionsKey(options) !== getOptionsKey(state.options)) {
        state.options = options;
        state.requestId = null;
        state.status = state.finishedBriefs[getOptionsKey(options)] ?? IDLE;
      }
    },
    requestStarted(state, { payload: requestId }: PayloadAction<string>) {
      state.requestId = requestId;
      state.status = { state: 'reading' };
    },
    requestProgressed(state, { payload: progress }: PayloadAction<number | undefined>) {
      state.status = { state: 'generating', progress };
    },
    requestEnded(state, { payload: status }: PayloadAction<BriefStatus>) {
      const key = getOptionsKey(state.options);
      if (status.state === 'done') {
        state.finishedBriefs[key] = status;
      }
      state.requestId = null;
      state.status = status.state === 'idle' ? state.finishedBriefs[key] ?? IDLE : status;
    },
    cancelBrief(state) {
      state.requestId = null;
      state.status = { state: 'cancelled' };
    },
  },
  // A shortcut, an incoming link or an agent can replace the page under the sheet.
  extraReducers: builder =>
    builder
      .addCase(tabActivated, (state, { payload: tabId }) => (tabId === state.tabId ? state : initialState))
      .addCase(tabRemoved, (state, { payload: tabId }) => (tabId === state.tabId ? initialState : state))
      .addCase(navigationRequested, (state, { payload }) => (payload.tabId === state.tabId ? initialState : state)),
  selectors: {
    selectIsBriefOpen: state => state.tabId !== null,
    selectBriefOptions: state => state.options,
    selectDeviceModelState: state => state.deviceModel,
    selectBriefStatus({ options, deviceModel, isTabBlank, status }): BriefStatus {
      if (options.backend === 'device' && deviceModel !== 'ready') {
        return DEVICE_STATUSES[deviceModel];
      }
      return isTabBlank ? NO_PAGE : status;
    },
  },
});

export const {
  briefOpened,
  closePageBrief,
  deviceModelChecked,
  setBriefOptions,
  requestStarted,
  requestProgressed,
  requestEnded,
  cancelBrief,
} = pageBriefSlice.actions;
export const { selectIsBriefOpen, selectBriefOptions, selectDeviceModelState, selectBriefStatus } =
  pageBriefSlice.selectors;
