import { useConfirmDialog } from '../../../components/confirm-dialog';
import { showToast } from '../../../components/toast';
import type { ChecklistQuestion } from '../../../models/checklistQuestion';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { deleteQuestion, selectCanDeleteQuestion } from '../../../store/urges/checklistSlice';

/** Returns a function that confirms and deletes a question, and resolves to whether it did. */
export function useDeleteQuestion(): (question: ChecklistQuestion) => Promise<boolean> {
  const dispatch = useAppDispatch();
  const canDeleteQuestion = useAppSelector(selectCanDeleteQuestion);
  const requestConfirmation = useConfirmDialog();

  return async ({ id, text }) => {
    if (!canDeleteQuestion) {
      showToast('A checklist needs at least one question.');
      return false;
    }
    const isConfirmed = await requestConfirmation({
      title: 'Delete this question?',
      message: text,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return false;
    dispatch(deleteQuestion(id));
    showToast('Question deleted');
    return true;
  };
}
