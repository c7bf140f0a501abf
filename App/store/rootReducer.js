import { combineSlices } from '@reduxjs/toolkit';
import { accountSlice } from '../features/account/accountSlice';
import { deviceSlice } from '../features/device/deviceSlice';
import { findSlice } from '../features/find/findSlice';
import { mediaSlice } from '../features/media/mediaSlice';
import { readerSlice } from '../features/reader/readerSlice';
import { savedPagesSlice } from '../features/savedPages/savedPagesSlice';
import { settingsSlice } from '../features/settings/settingsSlice';
import { readingTotalsSlice } from '../features/start/readingTotalsSlice';
import { subscriptionSlice } from '../features/subscription/subscriptionSlice';
import { syncRunSlice } from '../features/sync/syncRunSlice';
import { syncSlice } from '../features/sync/syncSlice';
import { tabLoadsSlice } from '../features/tabs/tabLoadsSlice';
import { tabsSlice } from '../features/tabs/tabsSlice';
import { replicaSlice } from './replicaSlice';
import { storageSlice } from './storageSlice';
import { tablesReducer } from './tables/tablesSlice';
import { undoableDeletionsSlice } from './undoableDeletionsSlice';

export const rootReducer = combineSlices(
  accountSlice,
  deviceSlice,
  findSlice,
  mediaSlice,
  readerSlice,
  readingTotalsSlice,
  replicaSlice,
  savedPagesSlice,
  settingsSlice,
  storageSlice,
  subscriptionSlice,
  syncRunSlice,
  syncSlice,
  tabLoadsSlice,
  tabsSlice,
  undoableDeletionsSlice,
  { tables: tablesReducer },
);
