import { createSlice } from '@reduxjs/toolkit';
import { endSession, startSession } from '../account/accountSlice';

export const COLLECTION_NAMES = ['bookmarks', 'history'];

const initialState = {
  /** The id of the account that this device's rows last synced with. It outlives the session. */
  ownerId: null,
  isOwnerDeleted: false,
  /** Whether the user agreed to sync with that account. Signing out withdraws it, and an expired session does not. */
  hasConsent: false,
  isSetupPostponed: false,
  isEnabled: { bookmarks: true, history: true },
  cursors: { bookmarks: 0, history: 0 },
  /** True until the bookmarks that the device had before syncing have been matched with the account's and sent. */
  needsBookmarkMerge: true,
  /** On the device's clock. */
  lastSyncedAt: null,
};

/** Makes the collection's next sync a first sync, which restores the rows that are deleted locally until then. */
function resetCollection(state, name) {
  state.cursors[name] = 0;
  if (name === 'bookmarks') state.needsBookmarkMerge = true;
}

function withdrawConsent(state) {
  state.hasConsent = false;
  state.lastSyncedAt = null;
  COLLECTION_NAMES.forEach((name) => resetCollection(state, name));
}

/** The stored part of sync's state. The queue is not here: it is the rows that have `isPending`. */
export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    grantConsent(state, { payload: userId }) {
      state.ownerId = userId;
      state.isOwnerDeleted = false;
      state.hasConsent = true;
    },
    setSetupPostponed(state, { payload: isSetupPostponed }) {
      state.isSetupPostponed = isSetupPostponed;
    },
    setCollectionEnabled(state, { payload: { name, isEnabled } }) {
      state.isEnabled[name] = isEnabled;
      if (!isEnabled) resetCollection(state, name);
    },
    setCursor(state, { payload: { name, cursor } }) {
      state.cursors[name] = cursor;
    },
    resetCursors(state) {
      state.cursors = initialState.cursors;
    },
    finishBookmarkMerge(state) {
      state.needsBookmarkMerge = false;
    },
    setLastSyncedAt(state, { payload: lastSyncedAt }) {
      state.lastSyncedAt = lastSyncedAt;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(startSession, (state, { payload: session }) => {
        state.isSetupPostponed = false;
        if (session.userId !== state.ownerId) withdrawConsent(state);
      })
      .addCase(endSession, (state, { payload: endReason }) => {
        if (endReason === 'deleted' && state.hasConsent) state.isOwnerDeleted = true;
        if (endReason !== 'expired') withdrawConsent(state);
      }),
  selectors: {
    selectOwnerId: (state) => state.ownerId,
    selectIsOwnerDeleted: (state) => state.isOwnerDeleted,
    selectHasConsent: (state) => state.hasConsent,
    selectIsSetupPostponed: (state) => state.isSetupPostponed,
    selectEnabledCollections: (state) => state.isEnabled,
    selectCursor: (state, name) => state.cursors[name],
    selectNeedsBookmarkMerge: (state) => state.needsBookmarkMerge,
    selectLastSyncedAt: (state) => state.lastSyncedAt,
  },
});

export const {
  grantConsent,
  setSetupPostponed,
  setCollectionEnabled,
  setCursor,
  resetCursors,
  finishBookmarkMerge,
  setLastSyncedAt,
} = syncSlice.actions;

export const {
  selectOwnerId,
  selectIsOwnerDeleted,
  selectHasConsent,
  selectIsSetupPostponed,
  selectEnabledCollections,
  selectCursor,
  selectNeedsBookmarkMerge,
  selectLastSyncedAt,
} = syncSlice.selectors;
