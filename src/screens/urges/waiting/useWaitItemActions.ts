import { useConfirmDialog } from '../../../components/confirm-dialog';
import { showToast } from '../../../components/toast';
import type { WaitDecision, WaitItem } from '../../../models/waitItem';
import { useServices } from '../../../services/servicesContext';
import { recordPurchaseToday } from '../../../store/days/dayThunks';
import { useAppDispatch } from '../../../store/hooks';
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
  const requestConfirmation = useConfirmDialog();

  function confirmSpentDay(item: WaitItem): Promise<boolean> {
    return requestConfirmation({
      title: 'Record today as spent?',
      message: `“${item.name}” is marked as bought. Your day only changes if you say so.`,
      confirmLabel: 'Record as spent',
      cancelLabel: 'Leave today as it is',
    });
  }

  return {
    async decideItem(item, decision) {
      system.playHaptic(decision === 'letGo' ? 'success' : 'light');
      dispatch(decideWaitItem(item, decision));
      const shouldRecordDay = decision === 'bought' && (await confirmSpentDay(item));
      const dayResult = shouldRecordDay ? dispatch(recordPurchaseToday(item.price)) : undefined;
      showToast(DECISION_MESSAGES[decision], () => {
        dispatch(waitItemSaved(item));
        if (dayResult?.ok) dayResult.undo();
      });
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
