import type { AnyListenerPredicate } from '@reduxjs/toolkit';

import type { RootState } from './types';

/** Builds a listener predicate that matches when the result of any of `selectors` changes. */
export function matchChange(
  ...selectors: ((state: RootState) => unknown)[]
): AnyListenerPredicate<RootState> {
  return (_action, state, previousState) =>
    selectors.some((selector) => selector(state) !== selector(previousState));
}
