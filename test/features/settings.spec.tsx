import { fireEvent, screen } from '@testing-library/react-native';

import { buildRecord } from '../builders';
import { emitEvent, renderApp } from '../renderApp';
import { fillField, openSetting, pressButton, pressRadio } from '../userActions';

async function archiveCategory(name: string) {
  await pressButton(`Edit ${name}`);
  await pressButton('Archive this category');
}

async function addCategory(name: string) {
  await pressButton('Add a category');
  await fillField('Name', name);
  await pressButton('Save');
}

describe('categories', () => {
  beforeEach(async () => {
    await renderApp();
    await openSetting(/^Essential categories/);
  });

  it('opens the Paywall for a fifth category', async () => {
    await pressButton('Add a category');

    expect(screen.getByText('The free plan has 4 essential categories.')).toBeVisible();
  });

  it('frees a slot when a category is archived', async () => {
    await archiveCategory('Rent');

    await addCategory('Medicine');

    expect(screen.getByLabelText('Edit Medicine')).toBeVisible();
  });

  it('counts restoring an archived category against the limit', async () => {
    await archiveCategory('Rent');
    await addCategory('Medicine');

    await pressButton('Restore Rent');

    expect(screen.getByText('The free plan has 4 essential categories.')).toBeVisible();
  });

  it('rejects a name that differs from another only in case', async () => {
    await pressButton('Edit Rent');

    await fillField('Name', ' bills ');
    await pressButton('Save');

    expect(screen.getByText(/^You already have a category with this name/)).toBeVisible();
  });

  it('reorders the active categories around an archived one', async () => {
    await archiveCategory('Bills');

    fireEvent(screen.getByLabelText('Edit Rent'), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveDown' },
    });

    expect(screen.getAllByLabelText(/^Edit /).map((row) => row.props.accessibilityLabel)).toEqual([
      'Edit Transport',
      'Edit Rent',
      'Edit Groceries',
    ]);
  });
});

describe('currency', () => {
  it('relabels an amount without converting or rounding it', async () => {
    await renderApp({ records: [buildRecord('2027-01-21', 'spent', { amount: 14.99 })] });
    await openSetting(/^Currency/);

    await fillField('Search currencies', 'yen');
    await pressRadio('Japanese Yen, JPY');

    await pressButton('Back');
    expect(screen.getByText('¥14.99 spent')).toBeVisible();
  });
});

describe('dial finish', () => {
  it('opens the Paywall when a free user applies a Pro finish', async () => {
    await renderApp();
    await openSetting(/^Dial finish/);

    await pressRadio('Jade, Pro');
    await pressButton('Get Jade with Pro');

    expect(screen.getByText('This dial finish is part of Pro.')).toBeVisible();
  });

  it('falls back to Cobalt only while Pro has lapsed', async () => {
    const { services } = await renderApp({ billingState: 'subscribed' });
    await openSetting(/^Dial finish/);
    await pressRadio('Jade');
    await pressButton('Use Jade');

    await emitEvent(() => services.billing.setState('none'));
    expect(screen.getByLabelText('Dial finish, Cobalt')).toBeVisible();

    await emitEvent(() => services.billing.setState('subscribed'));
    expect(screen.getByLabelText('Dial finish, Jade')).toBeVisible();
  });
});

describe('widget guide', () => {
  it('requests a pin where the bridge supports it', async () => {
    const requestPin = jest.fn(async () => true);
    await renderApp({ beforeLaunch: ({ widgets }) => Object.assign(widgets, { requestPin }) });
    await openSetting('Add a widget');

    await pressButton('Add medium');

    expect(requestPin).toHaveBeenCalledWith('medium');
  });
});
