import { startSession } from '../../App/features/account/accountSlice';
import { refreshEntitlement } from '../../App/features/subscription/entitlementThunks';
import { runSync } from '../../App/features/sync/engine/runSync';
import { confirmSync } from '../../App/features/sync/setupThunks';
import { createPageCache } from '../../App/features/tabs/createPageCache';
import { createAppStore } from '../../App/store/createAppStore';
import { closeStorage, flushStorage, loadHistory, openStorage } from '../../App/store/storageThunks';
import { filterRows } from '../../App/store/tables/partitions';
import { selectPartitions } from '../../App/store/tables/tablesSlice';
import { createMemoryKeyValueStore } from '../../App/testing/createMemoryKeyValueStore';

/** One device without its screens: the app's store and persistence, on in-memory storage and a real API server. */
export class Replica {
  /** The device's time minus the true time. */
  clockSkewMs = 0;
  keyValueStore = createMemoryKeyValueStore();
  #sendRequest = fetch;
  #store = null;

  constructor({ apiUrl, session }) {
    this.apiUrl = apiUrl;
    this.session = session;
  }

  /** Starts the app on what storage holds. A running app is killed first, and loses the changes that it has not written. */
  async launchApp() {
    this.keyValueStore = createMemoryKeyValueStore(new Map(this.keyValueStore.values));
    this.#store?.dispatch(closeStorage());
    this.#store = createAppStore({
      apiBaseUrl: this.apiUrl,
      apiFetch: (request) => this.#sendRequest(request),
      keyValueStore: this.keyValueStore,
      tokenStore: { readToken: async () => this.session.sessionToken },
      getTime: () => Date.now() + this.clockSkewMs,
      pageCache: createPageCache(),
    });
    await this.#store.dispatch(openStorage());
    await this.#store.dispatch(loadHistory());
  }

  /** Signs in and agrees to sync. */
  async enableSync() {
    await this.commitAction(startSession(this.session));
    await this.commitAction(refreshEntitlement());
    await this.commitAction(confirmSync());
  }

  /** Dispatches `action`, and resolves with its result once its changes are stored. */
  async commitAction(action) {
    const result = await this.#store.dispatch(action);
    await this.#store.dispatch(flushStorage());
    return result;
  }

  /** Syncs once, with `sendRequest` as the network. */
  async runSync(sendRequest = fetch) {
    this.#sendRequest = sendRequest;
    await this.commitAction(runSync());
  }

  getState() {
    return this.#store.getState();
  }

  getLiveRows(schema) {
    return filterRows(selectPartitions(this.getState(), schema), (row) => !row.deleted);
  }
}
