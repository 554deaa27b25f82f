import { screen } from '@testing-library/react-native';

import { buildRecord } from '../builders';
import { renderApp } from '../renderApp';
import { fillField, openCalendarDay, pressButton, pressRadio, pressTab } from '../userActions';

const SPENT_RECORD = buildRecord('2027-01-20', 'spent', {
  amount: 12.5,
  savedAmount: 3,
  note: 'Cinema',
});

it.each([
  ['Amount', { amount: 14.99 }],
  ['Saved', { savedAmount: 14.99 }],
])('parses 14,99 in the %s field', async (label, expected) => {
  const { readStoredRecords } = await renderApp({ records: [SPENT_RECORD] });
  await openCalendarDay('20 January');

  await fillField(label, '14,99');
  await pressButton('Save');

  expect(await readStoredRecords()).toMatchObject([expected]);
});

it('rejects a negative amount with a field error', async () => {
  const { readStoredRecords } = await renderApp({ records: [SPENT_RECORD] });
  await openCalendarDay('20 January');

  await fillField('Amount', '-4');
  await pressButton('Save');

  expect(screen.getByText('Enter an amount of 0 or more.')).toBeVisible();
  expect(await readStoredRecords()).toEqual([SPENT_RECORD]);
});

it('retains an unedited decimal amount under a currency without decimals', async () => {
  const { readStoredRecords } = await renderApp({
    records: [SPENT_RECORD],
    settings: { currency: 'JPY' },
  });
  await openCalendarDay('20 January');

  await fillField('Note', 'Theatre');
  await pressButton('Save');

  expect(await readStoredRecords()).toMatchObject([{ amount: 12.5, note: 'Theatre' }]);
});

it('ignores an invalid amount once the state hides that field', async () => {
  const { readStoredRecords } = await renderApp({ records: [SPENT_RECORD] });
  await openCalendarDay('20 January');
  await fillField('Amount', 'abc');

  await pressRadio('Kept');
  await pressButton('Save');

  expect(await readStoredRecords()).toMatchObject([{ state: 'kept' }]);
});

it('requires a state for an unanswered day', async () => {
  await renderApp();
  await openCalendarDay('19 January');

  await pressButton('Save');

  expect(screen.getByText('Choose how the day went.')).toBeVisible();
});

it('retains unsaved edits when the discard dialog is declined', async () => {
  await renderApp({ records: [SPENT_RECORD] });
  await openCalendarDay('20 January');
  await fillField('Note', 'Theatre');

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Theatre');
});

it('closes without saving when the discard dialog is confirmed', async () => {
  const { readStoredRecords } = await renderApp({ records: [SPENT_RECORD] });
  await openCalendarDay('20 January');
  await fillField('Note', 'Theatre');

  await pressButton('Close');
  await pressButton('Discard');

  expect(screen.queryByLabelText('Note')).toBeNull();
  expect(await readStoredRecords()).toEqual([SPENT_RECORD]);
});

it('shows an archived category on a day that has it', async () => {
  await renderApp({
    records: [buildRecord('2027-01-20', 'essentials', { categoryIds: ['vet'] })],
    data: { categories: [{ id: 'vet', name: 'Vet', order: 0, archived: true }] },
  });

  await openCalendarDay('20 January');

  expect(screen.getByRole('checkbox', { name: 'Vet' })).toBeChecked();
});

it('says why the freeze is unavailable', async () => {
  await renderApp({ records: [buildRecord('2027-01-20', 'frozen')] });

  await openCalendarDay('19 January');

  expect(screen.getByRole('radio', { name: 'Frozen' })).toBeDisabled();
  expect(screen.getByText('You’ve used your freeze for January.')).toBeVisible();
});

it('refunds the freeze when the frozen day is deleted', async () => {
  await renderApp({ records: [buildRecord('2027-01-20', 'frozen')] });
  await openCalendarDay('20 January');

  await pressButton('Delete this day');
  await pressButton('Delete');

  await pressTab('Today');
  expect(screen.getByRole('button', { name: 'Use freeze' })).toBeVisible();
});
