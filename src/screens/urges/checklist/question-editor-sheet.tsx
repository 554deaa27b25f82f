import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormSheet } from '../../../components/form-sheet';
import { TextField } from '../../../components/text-field';
import { showToast } from '../../../components/toast';
import { questionTextSchema } from '../../../models/checklistQuestion';
import type { RouteProps } from '../../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { addQuestion, questionSaved, selectChecklist } from '../../../store/urges/checklistSlice';
import { useDeleteQuestion } from './useDeleteQuestion';

const formSchema = z.object({ text: questionTextSchema });

export function QuestionEditorSheet({ route }: RouteProps<'QuestionEditor'>): ReactElement {
  const dispatch = useAppDispatch();
  const question = useAppSelector(selectChecklist).find(({ id }) => id === route.params?.id);
  const deleteQuestion = useDeleteQuestion();
  const form = useForm({
    defaultValues: { text: question?.text ?? '' },
    resolver: zodResolver(formSchema),
  });

  function saveQuestion({ text }: { text: string }): boolean {
    if (question) dispatch(questionSaved({ ...question, text }));
    else dispatch(addQuestion(text));
    showToast('Question saved');
    return true;
  }

  return (
    <FormSheet
      title={question ? 'Edit question' : 'New question'}
      form={form}
      onSave={saveQuestion}
      removeAction={
        question && { label: 'Delete this question', onRemove: () => deleteQuestion(question) }
      }
    >
      <TextField
        control={form.control}
        name="text"
        label="Question"
        placeholder="Could I borrow one instead?"
        multiline
        submitBehavior="blurAndSubmit"
      />
    </FormSheet>
  );
}
