import { MINUTE_MS } from '../../utils/duration';
import { sampleDevice, selectNow } from '../device/deviceSlice';
import { matchChange } from '../matchChange';
import type { RootState, StartListening } from '../types';
import { selectUrgeSession } from './urgeSessionSlice';
import { selectOpenWaitItems, selectReadyItemCount } from './waitItemsSlice';

/** The instant at which the timer ends or the next item becomes ready; Infinity if there is none. */
function selectNextDeadline(state: RootState): number {
  const session = selectUrgeSession(state);
  const nextItem = selectOpenWaitItems(state)[selectReadyItemCount(state)];
  return Math.min(
    session?.status === 'running' ? session.endsAt : Infinity,
    nextItem?.dueAt ?? Infinity,
  );
}

/** The clock is sampled each minute. This adds a sample at a deadline that falls between two. */
export function startDeadlineListeners(startListening: StartListening): void {
  startListening({
    predicate: matchChange(selectNextDeadline, selectNow),
    effect: async (_action, { cancelActiveListeners, delay, dispatch, getState, extra }) => {
      cancelActiveListeners();
      const delayMs = selectNextDeadline(getState()) - extra.clock.getNow();
      if (delayMs > MINUTE_MS) return;
      await delay(Math.max(1, delayMs));
      dispatch(sampleDevice());
    },
  });
}
