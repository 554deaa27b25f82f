import type { ReactElement } from 'react';

import { AddButton } from '../../../components/add-button';
import { StackScreen } from '../../../components/screen';
import { SectionTitle } from '../../../components/section-title';
import { SortableList } from '../../../components/sortable-list';
import { showToast } from '../../../components/toast';
import { MAX_QUESTION_COUNT } from '../../../models/checklistQuestion';
import type { RouteProps } from '../../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import {
  questionMoved,
  selectCanAddQuestion,
  selectChecklist,
} from '../../../store/urges/checklistSlice';
import { useDeleteQuestion } from './useDeleteQuestion';

export function ChecklistEditorScreen({ navigation }: RouteProps<'ChecklistEditor'>): ReactElement {
  const dispatch = useAppDispatch();
  const questions = useAppSelector(selectChecklist);
  const canAddQuestion = useAppSelector(selectCanAddQuestion);
  const deleteQuestion = useDeleteQuestion();

  function openNewQuestion(): void {
    if (canAddQuestion) navigation.navigate('QuestionEditor');
    else
      showToast(
        `A checklist holds up to ${MAX_QUESTION_COUNT} questions. Delete one to add another.`,
      );
  }

  return (
    <StackScreen title="Edit questions">
      <SortableList
        items={questions}
        getLabel={({ text }) => text}
        onMove={(move) => dispatch(questionMoved(move))}
        onEdit={({ id }) => navigation.navigate('QuestionEditor', { id })}
        onDelete={deleteQuestion}
        header={
          <SectionTitle
            title="Drag to reorder, swipe to delete"
            detail={`${questions.length} of ${MAX_QUESTION_COUNT}`}
          />
        }
      />
      <AddButton label="Add a question" onPress={openNewQuestion} />
    </StackScreen>
  );
}
