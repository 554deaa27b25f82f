import { useConfirmDialog } from '../../../components/confirm-dialog';
import { showToast } from '../../../components/toast';
import type { WaitDecision, WaitItem } from '../../../models/waitItem';
import { useServices } from '../../../services/servicesContext';
import { selectTodayRecord } from '../../../store/days/daySelectors';
import { recordPurchaseToday } from '../../../store/days/dayThunks';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import {
  decideWaitItem,
  waitItemDeleted,
  waitItemSaved,
} from '../../../store/urges/waitItemsSlice';

const DECISION_MESSAGES: Record<WaitDecision, string> = {
  letGo: 'You let it go',
  bought: 'Marked as bought',
  waitAgain: 'Waiting another day',
};

type WaitItemActions = {
  decideItem(item: WaitItem, decision: WaitDecision): Promise<void>;
  /** Resolves to whether the item was deleted. */
  deleteItem(item: WaitItem): Promise<boolean>;
};

export function useWaitItemActions(): WaitItemActions {
  const dispatch = useAppDispatch();
  const { system } = useServices();
  const isEssentialsDay = useAppSelector(selectTodayRecord)?.state === 'essentials';
  const requestConfirmation = useConfirmDialog();

  function confirmSpentDay(item: WaitItem): Promise<boolean> {
    const effect = isEssentialsDay
      ? 'Recording it replaces today’s essentials answer, with its amount and categories.'
      : 'Your day only changes if you say so.';
    return requestConfirmation({
      title: 'Record today as spent?',
      message: `“${item.name}” is marked as bought either way. ${effect}`,
      confirmLabel: 'Record as spent',
      cancelLabel: 'Leave today as it is',
    });
  }

  return {
    async decideItem(item, decision) {
      const shouldRecordDay = decision === 'bought' && (await confirmSpentDay(item));
      system.playHaptic(decision === 'letGo' ? 'success' : 'light');
      dispatch(decideWaitItem(item, decision));
      const dayResult = shouldRecordDay ? dispatch(recordPurchaseToday(item.price)) : undefined;
      showToast(
        shouldRecordDay ? 'Bought, and today saved as spent' : DECISION_MESSAGES[decision],
        () => {
          dispatch(waitItemSaved(item));
          if (dayResult?.ok) dayResult.undo();
        },
      );
    },
    async deleteItem(item) {
      const isConfirmed = await requestConfirmation({
        title: 'Delete this item?',
        message: `“${item.name}” is removed and won’t count toward your savings.`,
        confirmLabel: 'Delete',
        isDestructive: true,
      });
      if (!isConfirmed) return false;
      dispatch(waitItemDeleted(item.id));
      showToast('Item deleted', () => dispatch(waitItemSaved(item)));
      return true;
    },
  };
}
