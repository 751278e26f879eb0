import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import type { FolderLocation } from '../../domain/library/records';

interface OpenedLocation extends FolderLocation {
  /** The item that the Library scrolls to and briefly highlights. */
  readonly revealedItemId?: string;
}

/** Omits `revealedItemId`, so that it does not outlast a restart. */
export const libraryLocationSchema = z.object({ profileId: z.string(), folderId: z.string().nullable() });

/** The folder that the user last opened in the Library. It may have been moved or deleted since. */
export const libraryLocationSlice = createSlice({
  name: 'libraryLocation',
  initialState: (): OpenedLocation | null => null,
  reducers: {
    openLocation: (_state, action: PayloadAction<OpenedLocation>) => action.payload,
    clearRevealedItem: state => state && { profileId: state.profileId, folderId: state.folderId },
  },
});

export const { openLocation, clearRevealedItem } = libraryLocationSlice.actions;
