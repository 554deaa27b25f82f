import type { Preview } from '../preview';

/** Visits states of the app and calls `inspect` in each. Screenshots and axe share the flows. */
export type ScreenFlow = (
  preview: Preview,
  inspect: (stateName: string) => Promise<void>,
) => Promise<void>;
