import { createSlice, nanoid } from '@reduxjs/toolkit';

/**
 * `session` is `{ id, userId, email }`, where `id` is local and new at each sign-in. `quota` is the server's last
 * answer. `endReason` says why the last session ended: 'signedOut', 'deleted' or 'expired'. The slice is persisted, so
 * the session token stays out of it.
 */
const initialState = { session: null, quota: null, endReason: null };

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    startSession: {
      prepare: ({ userId, email }) => ({ payload: { id: nanoid(), userId, email } }),
      reducer: (state, { payload: session }) => ({ ...initialState, session }),
    },
    endSession: (state, { payload: endReason }) => ({ ...initialState, endReason }),
    setQuota(state, { payload: { limit, remaining, resetsAt } }) {
      // Replies can arrive out of order, and within a period `remaining` only falls.
      const isStale = resetsAt === state.quota?.resetsAt && remaining > state.quota.remaining;
      if (!isStale || limit !== state.quota.limit) state.quota = { limit, remaining, resetsAt };
    },
  },
  selectors: {
    selectSession: (state) => state.session,
    selectSessionId: (state) => state.session?.id ?? null,
    selectIsSignedIn: (state) => state.session !== null,
    selectEndReason: (state) => state.endReason,
    selectQuota: (state) => state.quota,
  },
});

export const { startSession, endSession, setQuota } = accountSlice.actions;
export const { selectSession, selectSessionId, selectIsSignedIn, selectEndReason, selectQuota } =
  accountSlice.selectors;
