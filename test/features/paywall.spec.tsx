import { act, fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, emitEvent, renderApp } from '../renderApp';
import type { TestServices } from '../testServices';
import { openSetting, pressButton, pressRadio } from '../userActions';

const TRIAL_BUTTON = 'Start 7-day free trial';
const TRIAL_PLAN = 'Pro trial · first payment 28 January';

async function openPaywall(configureBilling?: (billing: TestServices['billing']) => void) {
  const { services } = await renderApp();
  configureBilling?.(services.billing);
  await openSetting('Get Unspent Pro');
  return services.billing;
}

describe('offers', () => {
  it('shows the store price and the yearly saving', async () => {
    await openPaywall();

    expect(screen.getByText('$19.99 a year')).toBeVisible();
    expect(screen.getByText('7 days free · Save 44%')).toBeVisible();
  });

  it('mentions no trial to an ineligible user', async () => {
    await openPaywall((billing) => billing.setTrialEligible(false));

    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeVisible();
    expect(screen.queryByText(/days free|trial/)).toBeNull();
  });

  it('times out after 15 seconds', async () => {
    await openPaywall((billing) => billing.setFailureMode('slow'));

    await advanceTime(14_000);
    expect(screen.getByText('Loading prices')).toBeVisible();

    await advanceTime(1_000);
    expect(screen.getByText('The store took too long to answer.')).toBeVisible();
  });

  it.each([
    ['Retry', () => pressButton('Retry')],
    ['a plan', () => pressRadio(/Monthly/)],
  ])('reloads the prices when %s is pressed after a failure', async (_name, pressControl) => {
    const billing = await openPaywall((fakeBilling) => fakeBilling.setFailureMode('offline'));
    billing.setFailureMode('none');

    await pressControl();

    expect(screen.getByText('$2.99 a month')).toBeVisible();
  });

  it('names the limit while the store is unreachable', async () => {
    await renderApp({ beforeLaunch: ({ billing }) => billing.setFailureMode('offline') });
    await openSetting(/^Essential categories/);

    await pressButton('Add a category');

    expect(screen.getByText('The free plan has 4 essential categories.')).toBeVisible();
  });

  it('opens the terms inside the app', async () => {
    await openPaywall();

    await pressButton('Terms');

    expect(screen.getByText('Cancelling and refunds')).toBeVisible();
  });
});

describe('purchase', () => {
  it('continues to the blocked form after a purchase', async () => {
    await renderApp();
    await openSetting(/^Essential categories/);
    await pressButton('Add a category');

    await pressButton(TRIAL_BUTTON);

    expect(screen.getByText('New category')).toBeVisible();
  });

  it('succeeds after two minutes in the payment sheet', async () => {
    await openPaywall((billing) => billing.setPaymentSheetDurationMs(120_000));
    await pressButton(TRIAL_BUTTON);

    await advanceTime(120_000);

    expect(screen.getByText(TRIAL_PLAN)).toBeVisible();
  });

  it('completes after the Paywall has been closed', async () => {
    await openPaywall((billing) => billing.setPaymentSheetDurationMs(5_000));
    await pressButton(TRIAL_BUTTON);

    await pressButton('Close');
    await advanceTime(5_000);

    expect(screen.getByText(TRIAL_PLAN)).toBeVisible();
  });

  it('starts one purchase for two taps in one frame', async () => {
    const billing = await openPaywall();
    const button = screen.getByRole('button', { name: TRIAL_BUTTON });

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(billing.getPurchaseCount()).toBe(1);
  });

  it('shows no message for a cancellation', async () => {
    await openPaywall((billing) => billing.setPurchaseResponse('cancel'));

    await pressButton(TRIAL_BUTTON);

    expect(screen.queryByRole('alert')).toBeNull();
    expect(screen.getByRole('button', { name: TRIAL_BUTTON })).toBeEnabled();
  });

  it('unlocks Pro when a pending purchase is approved', async () => {
    const billing = await openPaywall((fakeBilling) => fakeBilling.setPurchaseResponse('pending'));
    await pressButton(TRIAL_BUTTON);
    expect(screen.getByText(/waiting for approval/)).toBeVisible();

    await emitEvent(() => billing.setState('subscribed'));

    expect(screen.getByText('You have Pro. Thank you.')).toBeVisible();
  });

  it('reports a refusal', async () => {
    const billing = await openPaywall();
    billing.setFailureMode('refuse');

    await pressButton(TRIAL_BUTTON);

    expect(screen.getByText(/^The store turned this down/)).toBeVisible();
  });

  it('repeats a failed restore on Retry', async () => {
    const billing = await openPaywall((fakeBilling) => {
      fakeBilling.setFailureMode('offline');
      fakeBilling.setState('lifetime');
    });
    await pressButton('Restore');
    billing.setFailureMode('none');

    await pressButton('Retry');

    expect(screen.getByText('Pro · lifetime')).toBeVisible();
  });

  it('reports that there is nothing to restore', async () => {
    await openPaywall();

    await pressButton('Restore');

    expect(screen.getByText('No earlier purchase was found for this store account.')).toBeVisible();
  });
});
