import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/button';
import { EmptyState } from '../../components/empty-state';
import { IconButton } from '../../components/icon-button';
import { ListGroup } from '../../components/list-group';
import { StepBar } from '../../components/progress-bar';
import { Screen, ScrollContent } from '../../components/screen';
import { useBackHandler } from '../../components/useBackHandler';
import type { RouteProps } from '../../navigation/routes';
import { useAppDispatch } from '../../store/hooks';
import { setReminderEnabled } from '../../store/notifications/permissionThunks';
import { completeOnboarding } from '../../store/settings/settingsSlice';
import { ReminderTimeRow } from '../settings/reminder-time-row';
import { CategoriesStep } from './categories-step';
import { WelcomeStep } from './welcome-step';

const STEPS = ['welcome', 'reminder', 'categories'] as const;

export function OnboardingScreen({ navigation }: RouteProps<'Onboarding'>): ReactElement {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const [step, setStep] = useState<(typeof STEPS)[number]>('welcome');
  const stepIndex = STEPS.indexOf(step);
  const showPreviousStep = (): void => setStep(STEPS[stepIndex - 1] ?? step);
  useBackHandler(stepIndex > 0 && isFocused, showPreviousStep);

  async function submitReminder(isEnabled: boolean): Promise<void> {
    await dispatch(setReminderEnabled(isEnabled)).finally(() => setStep('categories'));
  }

  return (
    <Screen>
      <View className="h-[52px] flex-row items-center justify-between px-1.5">
        <View className="w-11">
          {stepIndex > 0 && (
            <IconButton icon="chevron-back" label="Back" onPress={showPreviousStep} />
          )}
        </View>
        <View
          accessible
          role="img"
          aria-label={`Step ${stepIndex + 1} of ${STEPS.length}`}
          className="w-28"
        >
          <StepBar stepCount={STEPS.length} completedCount={stepIndex + 1} />
        </View>
        <View className="w-11" />
      </View>

      <ScrollContent key={step}>
        {step === 'welcome' && <WelcomeStep />}
        {step === 'reminder' && (
          <EmptyState
            variant="display"
            icon="notifications-outline"
            title="When should we ask?"
            message="Pick a time near the end of your day. If you’ve already answered, it stays quiet."
          >
            <ListGroup footer="Your phone will ask whether Unspent may send notifications.">
              <ReminderTimeRow />
            </ListGroup>
          </EmptyState>
        )}
        {step === 'categories' && <CategoriesStep />}
      </ScrollContent>

      <View className="gap-1 px-4 py-2">
        {step === 'welcome' && (
          <>
            <Button label="Get started" onPress={() => setStep('reminder')} />
            <Button
              variant="text"
              size="small"
              label="Restore from a backup"
              onPress={() => navigation.navigate('Import', { isBackupOnly: true })}
            />
          </>
        )}
        {step === 'reminder' && (
          <>
            <Button label="Remind me" onPress={() => submitReminder(true)} />
            <Button
              variant="text"
              size="small"
              label="Not now"
              onPress={() => submitReminder(false)}
            />
          </>
        )}
        {step === 'categories' && (
          <Button label="Start my run" onPress={() => dispatch(completeOnboarding())} />
        )}
      </View>
    </Screen>
  );
}
