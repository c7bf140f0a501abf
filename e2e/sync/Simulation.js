import { deepEqual } from 'node:assert/strict';
import { selectSendableCount } from '../../App/features/sync/engine/collections';
import { addCommonBookmarks, createEditAction } from './edits';
import { FaultyNetwork, InjectedFault } from './FaultyNetwork';
import { Oracle, takeSnapshot } from './Oracle';
import { Replica } from './Replica';

function ignoreInjectedFault(error) {
  const cause = error.cause ?? error;
  if (!(cause instanceof InjectedFault)) throw cause;
}

function indexSharedProperties(rows) {
  const liveRows = [...rows].filter((row) => !row.deleted);
  return new Map(liveRows.map(({ createdAt, serverUpdatedAt, ...row }) => [row.id, row]));
}

/** Runs a scenario on the devices of one account. Each type of step is a method. */
export class Simulation {
  #network = new FaultyNetwork();
  #oracle = new Oracle();
  #replicas = [];
  #syncingDeviceIndexes = new Set();
  #editCount = 0;

  constructor({ apiUrl, session }) {
    this.apiUrl = apiUrl;
    this.session = session;
  }

  async runScenario({ clockSkewsMs, steps }) {
    for (const [deviceIndex, clockSkewMs] of clockSkewsMs.entries()) {
      const replica = new Replica({ apiUrl: this.apiUrl, session: this.session });
      this.#replicas.push(replica);
      replica.clockSkewMs = clockSkewMs;
      await replica.launchApp();
      await this.#commitEdit(addCommonBookmarks(), { deviceIndex });
      await this.applyEdit({ deviceIndex, editName: 'recordVisit' });
      await replica.enableSync();
    }
    await this.#runSteps([...steps, { type: 'assertConvergence' }]);
  }

  async #runSteps(steps) {
    for (const step of steps) {
      await this[step.type](step);
      this.#replicas.forEach((replica, index) =>
        this.#oracle.assertNoVisitReturned(index, takeSnapshot(replica)),
      );
    }
  }

  async #commitEdit(action, { deviceIndex, isClear }) {
    const replica = this.#replicas[deviceIndex];
    const before = takeSnapshot(replica);
    await replica.commitAction(action);
    this.#oracle.recordEdit({ deviceIndex, isClear, before, after: takeSnapshot(replica) });
  }

  async applyEdit(step) {
    const { deviceIndex, editName } = step;
    this.#editCount += 1;
    const action = createEditAction(
      this.#replicas[deviceIndex],
      step,
      `edit${String(this.#editCount).padStart(3, '0')}`,
    );
    if (action) await this.#commitEdit(action, { deviceIndex, isClear: editName.startsWith('clear') });
  }

  async runSync({ deviceIndex, exchangesByMethod = {} }) {
    if (this.#syncingDeviceIndexes.has(deviceIndex)) return;
    const remainingExchanges = structuredClone(exchangesByMethod);
    const sendRequest = (request) => {
      const { fault = 'none', concurrentSteps = [] } = remainingExchanges[request.method]?.shift() ?? {};
      const runConcurrentSteps = () => this.#runSteps(concurrentSteps);
      return this.#network.sendRequest(request, { deviceIndex, fault, runConcurrentSteps });
    };
    this.#syncingDeviceIndexes.add(deviceIndex);
    await this.#replicas[deviceIndex].runSync(sendRequest).catch(ignoreInjectedFault);
    this.#syncingDeviceIndexes.delete(deviceIndex);
  }

  /** Kills the app once a run has made `writeCount` writes, which can be in the middle of a batch. */
  async killDuringSync({ deviceIndex, writeCount }) {
    const replica = this.#replicas[deviceIndex];
    let remainingWriteCount = writeCount;
    function assertAlive() {
      if (remainingWriteCount < 0) throw new InjectedFault('killed');
    }
    replica.keyValueStore.onWrite = () => {
      remainingWriteCount -= 1;
      assertAlive();
    };
    const sendRequest = async (request) => {
      assertAlive();
      return fetch(request);
    };
    await replica.runSync(sendRequest).catch(ignoreInjectedFault);
    await this.restartApp({ deviceIndex });
  }

  async restartApp({ deviceIndex }) {
    this.#network.discardReplies(deviceIndex);
    await this.#replicas[deviceIndex].launchApp();
  }

  /** The device syncs first. If its clock were set twice between two syncs, nothing could tell when an edit was made. */
  async setClock({ deviceIndex, clockSkewMs }) {
    await this.runSync({ deviceIndex });
    this.#replicas[deviceIndex].clockSkewMs = clockSkewMs;
  }

  replayPush({ pushIndex }) {
    return this.#network.replayPush(pushIndex);
  }

  /** Two rounds without faults must be enough: one to send every queue, and one to receive the result. */
  async assertConvergence() {
    const deviceIndexes = [...this.#replicas.keys()];
    for (const deviceIndex of [...deviceIndexes, ...deviceIndexes]) await this.runSync({ deviceIndex });

    const page = await this.session.callApi('GET', '/sync?limit=1000');
    const expectedState = {
      bookmarks: indexSharedProperties(page.bookmarks),
      visits: indexSharedProperties(page.historyEntries),
      queuedCount: 0,
    };
    for (const replica of this.#replicas) {
      const { bookmarks, visits } = takeSnapshot(replica);
      const state = {
        bookmarks: indexSharedProperties(bookmarks.values()),
        visits: indexSharedProperties(visits.values()),
        queuedCount: selectSendableCount(replica.getState()),
      };
      deepEqual(state, expectedState);
    }
    this.#oracle.assertConvergedState(takeSnapshot(this.#replicas[0]));
  }
}
