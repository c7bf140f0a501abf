import { configureStore } from '@reduxjs/toolkit';
import { rootReducer } from './rootReducer';

export function createAppStore(services) {
  return configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}
