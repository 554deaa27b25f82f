import { combineReducers } from '@reduxjs/toolkit';

import { billingOperationReducer } from './billing/billingOperationSlice';
import { entitlementReducer } from './billing/entitlementSlice';
import { categoriesReducer } from './categories/categoriesSlice';
import { challengesReducer } from './challenges/challengesSlice';
import { recordsByYearReducer } from './days/daysSlice';
import { deviceReducer } from './device/deviceSlice';
import { settingsReducer } from './settings/settingsSlice';
import { storageReducer } from './storage/storageSlice';
import { checklistReducer } from './urges/checklistSlice';
import { urgeSessionReducer } from './urges/urgeSessionSlice';
import { waitItemsReducer } from './urges/waitItemsSlice';
import { widgetInboxReducer } from './widgets/widgetInboxSlice';

export const rootReducer = combineReducers({
  billingOperation: billingOperationReducer,
  categories: categoriesReducer,
  challenges: challengesReducer,
  checklist: checklistReducer,
  device: deviceReducer,
  entitlement: entitlementReducer,
  recordsByYear: recordsByYearReducer,
  settings: settingsReducer,
  storage: storageReducer,
  urgeSession: urgeSessionReducer,
  waitItems: waitItemsReducer,
  widgetInbox: widgetInboxReducer,
});
