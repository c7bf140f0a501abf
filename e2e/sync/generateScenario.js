import * as fc from 'fast-check';

const DEVICE_COUNT = 3;

const HOUR_MS = 60 * 60 * 1000;
const YEAR_MS = 365 * 24 * HOUR_MS;

const deviceIndex = fc.nat(DEVICE_COUNT - 1);
const clockSkewMs = fc.constantFrom(0, 3 * HOUR_MS, -3 * HOUR_MS, YEAR_MS, -YEAR_MS);

function pickByWeight(weightsByValue) {
  return fc.oneof(
    ...Object.entries(weightsByValue).map(([value, weight]) => ({ arbitrary: fc.constant(value), weight })),
  );
}

// The indexes select among the rows that the device has when the step runs, modulo their count.
const editStep = fc.record({
  type: fc.constant('applyEdit'),
  deviceIndex,
  editName: pickByWeight({
    addBookmark: 4,
    addFolder: 4,
    renameRow: 4,
    moveRow: 3,
    moveFolder: 5,
    reorderRow: 1,
    deleteBookmark: 1,
    deleteFolder: 2,
    recordVisit: 6,
    deleteVisit: 2,
    clearLastHour: 1,
    clearAllHistory: 1,
  }),
  rowIndex: fc.nat(1000),
  targetIndex: fc.nat(1000),
});

const cleanSyncStep = fc.record({ type: fc.constant('runSync'), deviceIndex, exchanges: fc.constant([]) });

// What happens to one request of a run, and what the users do while it is in flight.
const exchange = fc.record({
  fault: pickByWeight({ none: 10, lostRequest: 1, lostReply: 2, repeatedRequest: 1, repeatedReply: 2 }),
  concurrentSteps: fc.array(fc.oneof(editStep, editStep, editStep, cleanSyncStep), { maxLength: 2 }),
});

const faultySyncStep = fc.record({
  type: fc.constant('runSync'),
  deviceIndex,
  exchanges: fc.array(exchange, { minLength: 2, maxLength: 6 }),
});

const step = fc.oneof(
  { arbitrary: editStep, weight: 16 },
  { arbitrary: faultySyncStep, weight: 6 },
  { arbitrary: cleanSyncStep, weight: 1 },
  {
    arbitrary: fc.record({ type: fc.constant('killDuringSync'), deviceIndex, writeCount: fc.nat(12) }),
    weight: 2,
  },
  { arbitrary: fc.record({ type: fc.constant('restartApp'), deviceIndex }), weight: 1 },
  { arbitrary: fc.record({ type: fc.constant('setClock'), deviceIndex, clockSkewMs }), weight: 1 },
  { arbitrary: fc.record({ type: fc.constant('replayPush'), pushIndex: fc.nat(1000) }), weight: 2 },
  { arbitrary: fc.record({ type: fc.constant('assertConvergence') }), weight: 1 },
);

const scenario = fc.record({
  clockSkewsMs: fc.array(clockSkewMs, { minLength: DEVICE_COUNT, maxLength: DEVICE_COUNT }),
  steps: fc.array(step, { minLength: 30, maxLength: 50 }),
});

/** Returns the same `{ clockSkewsMs, steps }` for the same `seed`. */
export function generateScenario(seed) {
  return fc.sample(scenario, { seed, numRuns: 1, unbiased: true })[0];
}
