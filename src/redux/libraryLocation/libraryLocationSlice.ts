import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import type { FolderLocation } from '../../domain/library/records';

export const libraryLocationSchema = z.object({ profileId: z.string(), folderId: z.string().nullable() });

/** The folder that the user last opened in the Library. It may have been moved or deleted since. */
export const libraryLocationSlice = createSlice({
  name: 'libraryLocation',
  initialState: (): FolderLocation | null => null,
  reducers: {
    openLocation: (_state, action: PayloadAction<FolderLocation>) => action.payload,
  },
});

export const { openLocation } = libraryLocationSlice.actions;
