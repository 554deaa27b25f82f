import { createAction } from '@reduxjs/toolkit';

import type { AppData } from '../models/appData';

/** Sets every data slice at once: at launch, and after a restore, an import or a deletion. */
export const appDataLoaded = createAction<AppData>('appData/loaded');

/** The app's screens have become active, at launch or on return from the background. */
export const appForegrounded = createAction('app/foregrounded');
