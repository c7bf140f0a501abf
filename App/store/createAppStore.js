import { configureStore } from '@reduxjs/toolkit';
import { createPersistence } from './persistence/createPersistence';
import { rootReducer } from './rootReducer';

/** Creates the store, which holds the initial state until `openStorage`. Thunks get `services` plus `persistence`. */
export function createAppStore(services) {
  const thunkServices = { ...services };
  const store = configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: thunkServices },
        // Both checks would visit every bookmark and history entry on each action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  thunkServices.persistence = createPersistence({
    store,
    reducer: rootReducer,
    keyValueStore: services.keyValueStore,
  });
  return store;
}
