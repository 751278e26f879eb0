import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';

export interface ToastContent {
  readonly message: string;
  readonly action?: { readonly label: string; onPress(): void };
}

export interface ActiveToast extends ToastContent {
  readonly id: string;
}

const initialState: { active: ActiveToast | null } = { active: null };

export const toastSlice = createSlice({
  name: 'toast',
  initialState,
  reducers: {
    /** Replaces the active toast. */
    showToast: {
      prepare: (content: ToastContent) => ({ payload: { ...content, id: nanoid() } }),
      reducer: (_state, action: PayloadAction<ActiveToast>) => ({ active: action.payload }),
    },
    hideToast: () => initialState,
  },
  selectors: {
    selectActiveToast: state => state.active,
  },
});

export const { showToast, hideToast } = toastSlice.actions;
export const { selectActiveToast } = toastSlice.selectors;
