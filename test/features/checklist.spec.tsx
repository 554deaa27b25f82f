import { screen } from '@testing-library/react-native';

import { renderApp } from '../renderApp';
import { fillField, pressButton, pressCheckbox } from '../userActions';

async function openChecklist(questionCount: number) {
  const checklist = Array.from({ length: questionCount }, (_, order) => ({
    id: `q${order}`,
    text: `Why ${order + 1}?`,
    order,
  }));
  await renderApp({ data: { checklist } });
  await pressButton(/^Checklist/);
}

it('advances to the next question on a tick', async () => {
  await openChecklist(3);

  await pressCheckbox('Why 1?');

  expect(screen.getByText('Question 2 of 3')).toBeVisible();
});

it('ends with a summary when every question is ticked', async () => {
  await openChecklist(2);

  await pressCheckbox('Why 1?');
  await pressCheckbox('Why 2?');

  expect(screen.getByText('You’ve thought it through')).toBeVisible();
});

async function submitNewQuestion(length: number) {
  await openChecklist(1);
  await pressButton('Edit questions');
  await pressButton('Add a question');
  await fillField('Question', 'x'.repeat(length));
  await pressButton('Save');
}

it('adds a question of 120 characters', async () => {
  await submitNewQuestion(120);

  expect(screen.getByText('2 of 30')).toBeVisible();
});

it.each([
  [0, 'Enter a question.'],
  [121, 'Use 120 characters or fewer.'],
])('rejects a question of %i characters', async (length, expectedError) => {
  await submitNewQuestion(length);

  expect(screen.getByText(expectedError)).toBeVisible();
});

it('refuses to delete the last question', async () => {
  await openChecklist(1);
  await pressButton('Edit questions');
  await pressButton('Edit Why 1?');

  await pressButton('Delete this question');

  expect(screen.getByText('A checklist needs at least one question.')).toBeOnTheScreen();
});

it('refuses a 31st question', async () => {
  await openChecklist(30);
  await pressButton('Edit questions');

  await pressButton('Add a question');

  expect(screen.getByText(/^A checklist holds up to 30 questions/)).toBeOnTheScreen();
});
