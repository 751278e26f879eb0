import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { Services } from '../services/Services';
import type { RootState } from './rootReducer';

export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;

export type AppThunk<Value = void> = ThunkAction<Value, RootState, Services, UnknownAction>;
