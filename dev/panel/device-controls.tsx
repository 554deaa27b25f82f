import type { ReactElement } from 'react';

import { Button } from '../../src/components/button';
import { Text } from '../../src/components/text';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/utils/duration';
import { toLocalDateTime } from '../../src/utils/zonedTime';
import type { DevServices } from '../devServices';
import { FAKE_BILLING_STATES, FAKE_FAILURE_MODES, FAKE_PURCHASE_RESPONSES } from '../fakeBilling';
import { SCENARIO_NAMES, type ScenarioName } from '../scenarios';
import { OptionGroup } from './option-group';

const CLOCK_STEPS_MS = {
  '-1 day': -DAY_MS,
  '+10 min': 10 * MINUTE_MS,
  '+1 hour': HOUR_MS,
  '+1 day': DAY_MS,
  '+1 week': 7 * DAY_MS,
};
const CLOCK_OPTIONS = [
  ...(Object.keys(CLOCK_STEPS_MS) as (keyof typeof CLOCK_STEPS_MS)[]),
  'reset' as const,
];

export type DeviceControlsProps = {
  services: DevServices;
  onRestart(scenarioName?: ScenarioName): void;
};

export function DeviceControls({ services, onRestart }: DeviceControlsProps): ReactElement {
  const { billing, clock, exactAlarms, notifications, system } = services;
  const { date, time } = toLocalDateTime(clock.getNow(), clock.getTimeZone());

  /** The app learns of a change as it would on a phone: on its return to the foreground. */
  function withForegroundEvent<TOption>(
    applyOption: (option: TOption) => void,
  ): (option: TOption) => void {
    return (option) => {
      applyOption(option);
      system.emitForeground();
    };
  }

  return (
    <>
      <OptionGroup title="Scenario" options={SCENARIO_NAMES} onChange={onRestart} />
      <OptionGroup
        title="Clock offset"
        options={CLOCK_OPTIONS}
        onChange={withForegroundEvent((step) => {
          clock.setOffsetMs(step === 'reset' ? 0 : clock.getOffsetMs() + CLOCK_STEPS_MS[step]);
        })}
      />
      <Text variant="detail">
        {date} {time}
      </Text>
      <OptionGroup
        title="Billing state"
        options={FAKE_BILLING_STATES}
        value={billing.getState()}
        onChange={withForegroundEvent(billing.setState)}
      />
      <OptionGroup
        title="Billing failure mode"
        options={FAKE_FAILURE_MODES}
        value={billing.getFailureMode()}
        onChange={withForegroundEvent(billing.setFailureMode)}
      />
      <OptionGroup
        title="Purchase response"
        options={FAKE_PURCHASE_RESPONSES}
        value={billing.getPurchaseResponse()}
        onChange={withForegroundEvent(billing.setPurchaseResponse)}
      />
      <OptionGroup
        title="Notification permission"
        options={['undetermined', 'granted', 'denied'] as const}
        value={notifications.getPermission()}
        onChange={withForegroundEvent(notifications.setPermission)}
      />
      <OptionGroup
        title="Exact alarms"
        options={['allowed', 'blocked'] as const}
        value={exactAlarms.canScheduleExactAlarms() ? 'allowed' : 'blocked'}
        onChange={withForegroundEvent((option) => exactAlarms.setGranted(option === 'allowed'))}
      />
      <Button variant="secondary" size="small" label="Relaunch the app" onPress={onRestart} />
    </>
  );
}
