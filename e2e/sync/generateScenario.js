import fc from 'fast-check';

const DEVICE_COUNT = 3;
const HOUR_MS = 60 * 60 * 1000;
const YEAR_MS = 365 * 24 * HOUR_MS;

function pickByWeight(weightsByValue) {
  return fc.oneof(
    ...Object.entries(weightsByValue).map(([value, weight]) => ({ arbitrary: fc.constant(value), weight })),
  );
}

const anyDeviceIndex = fc.nat(DEVICE_COUNT - 1);
const clockSkewMs = fc.constantFrom(0, 3 * HOUR_MS, -3 * HOUR_MS, YEAR_MS, -YEAR_MS);
const pullFault = pickByWeight({ none: 14, lostRequest: 1, lostReply: 1, repeatedReply: 2 });
const pushFault = pickByWeight({
  none: 4,
  lostRequest: 1,
  lostReply: 3,
  repeatedRequest: 1,
  repeatedReply: 4,
});
const editName = pickByWeight({
  addBookmark: 3,
  addFolder: 4,
  renameRow: 6,
  moveRow: 2,
  moveFolder: 5,
  reorderRow: 1,
  deleteBookmark: 1,
  deleteFolder: 2,
  recordVisit: 6,
  deleteVisit: 3,
  clearLastHour: 1,
  clearAllHistory: 1,
});

// An index selects among the device's rows, newest first. Most are small, so that edits often meet on one row.
const rowIndex = fc.oneof(fc.constant(0), fc.nat(2), fc.nat(1000));

function generateStep(type, deviceIndex, properties) {
  return fc.record({ type: fc.constant(type), deviceIndex: fc.constant(deviceIndex), ...properties });
}

function generateEdits(deviceIndex) {
  const edit = generateStep('applyEdit', deviceIndex, { editName, rowIndex, targetIndex: rowIndex });
  return fc.array(edit, { maxLength: 3 });
}

/** What happens to the requests of a run, and what the users do while each is in flight. */
function generateExchanges(deviceIndex, fault) {
  const remoteSteps = anyDeviceIndex.chain((otherIndex) =>
    generateEdits(otherIndex).map((edits) => [...edits, { type: 'runSync', deviceIndex: otherIndex }]),
  );
  const concurrentSteps = fc.oneof(
    { arbitrary: fc.constant([]), weight: 3 },
    { arbitrary: generateEdits(deviceIndex), weight: 2 },
    { arbitrary: remoteSteps, weight: 1 },
  );
  return fc.array(fc.record({ fault, concurrentSteps }), { minLength: 2, maxLength: 3 });
}

/** A turn is some edits on one device, and then one other step. */
function generateTurn(deviceIndex) {
  const exchangesByMethod = fc.record({
    GET: generateExchanges(deviceIndex, pullFault),
    POST: generateExchanges(deviceIndex, pushFault),
  });
  const lastStep = fc.oneof(
    { arbitrary: generateStep('runSync', deviceIndex, { exchangesByMethod }), weight: 10 },
    { arbitrary: generateStep('killDuringSync', deviceIndex, { writeCount: fc.nat(8) }), weight: 5 },
    { arbitrary: generateStep('restartApp', deviceIndex), weight: 1 },
    { arbitrary: generateStep('setClock', deviceIndex, { clockSkewMs }), weight: 2 },
    { arbitrary: generateStep('replayPush', deviceIndex, { pushIndex: fc.nat(1000) }), weight: 3 },
    { arbitrary: generateStep('assertConvergence', deviceIndex), weight: 2 },
  );
  return fc.tuple(generateEdits(deviceIndex), lastStep);
}

const scenario = fc.record({
  clockSkewsMs: fc.array(clockSkewMs, { minLength: DEVICE_COUNT, maxLength: DEVICE_COUNT }),
  steps: fc
    .array(anyDeviceIndex.chain(generateTurn), { minLength: 15, maxLength: 25 })
    .map((turns) => turns.flat(2)),
});

/** Returns the same `{ clockSkewsMs, steps }` for the same `seed`. */
export function generateScenario(seed) {
  return fc.sample(scenario, { seed, numRuns: 1, unbiased: true })[0];
}
