import { createSlice } from '@reduxjs/toolkit';
import { releasePageViews } from '../tabs/pageViewThunks';

/**
 * @typedef {object} MediaItem The state of one item in one page view. The list recycles rows, so they hold none.
 * @property {'idle' | 'authorizing' | 'loading' | 'loaded'} status Only an image gets the last two.
 * @property {string | null} idempotencyKey Sent with every attempt to consume this item's view.
 * @property {boolean} isGranted Whether the item can be loaded without a further charge.
 * @property {'offline' | 'quotaCheck' | 'download' | null} errorKind
 * @property {{ width: number, height: number } | null} size Of a loaded image.
 */
const INITIAL_ITEM = { status: 'idle', idempotencyKey: null, isGranted: false, errorKind: null, size: null };

/** Holds a `MediaItem` by page view id and URL. It is never persisted. */
export const mediaSlice = createSlice({
  name: 'media',
  initialState: {},
  reducers: {
    updateMediaItem: {
      prepare: (itemKey, changes) => ({ payload: { ...itemKey, changes } }),
      reducer(state, { payload: { pageViewId, url, changes } }) {
        // A reply can arrive after its page view was released.
        const item = state[pageViewId]?.[url];
        if (item) Object.assign(item, changes);
      },
    },
    /** Starts an attempt. Only the first attempt's `idempotencyKey` is kept. */
    startMediaRequest(state, { payload: { pageViewId, url, idempotencyKey } }) {
      state[pageViewId] ??= {};
      const item = state[pageViewId][url] ?? { ...INITIAL_ITEM, idempotencyKey };
      state[pageViewId][url] = { ...item, status: 'authorizing', errorKind: null };
    },
  },
  extraReducers: (builder) =>
    builder.addCase(releasePageViews, (state, { payload: pageViewIds }) => {
      for (const pageViewId of pageViewIds) delete state[pageViewId];
    }),
  selectors: {
    selectMediaItem: (state, { pageViewId, url }) => state[pageViewId]?.[url] ?? INITIAL_ITEM,
  },
});

export const { updateMediaItem, startMediaRequest } = mediaSlice.actions;
export const { selectMediaItem } = mediaSlice.selectors;
