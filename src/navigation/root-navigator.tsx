import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useColorScheme } from 'react-native';

import { BackfillSheet } from '../screens/day/backfill-sheet';
import { ConfirmAnswerSheet } from '../screens/day/confirm-answer-sheet';
import { DayEditorSheet } from '../screens/day/day-editor-sheet';
import { EssentialsPickerSheet } from '../screens/day/essentials-picker-sheet';
import { OnboardingScreen } from '../screens/onboarding/onboarding-screen';
import { LegalScreen } from '../screens/paywall/legal-screen';
import { PaywallScreen } from '../screens/paywall/paywall-screen';
import { ChallengeDetailScreen } from '../screens/progress/challenges/challenge-detail-screen';
import { ChallengeEditorSheet } from '../screens/progress/challenges/challenge-editor-sheet';
import { RecoveryScreen } from '../screens/recovery/recovery-screen';
import { CategoriesScreen } from '../screens/settings/categories-screen';
import { CategoryEditorSheet } from '../screens/settings/category-editor-sheet';
import { CurrencyScreen } from '../screens/settings/currency-screen';
import { DialFinishScreen } from '../screens/settings/dial-finish-screen';
import { ReminderScreen } from '../screens/settings/reminder-screen';
import { SettingsScreen } from '../screens/settings/settings-screen';
import { WidgetGuideScreen } from '../screens/settings/widget-guide-screen';
import { DeleteAllDataSheet } from '../screens/transfer/delete-all-data-sheet';
import { ImportScreen } from '../screens/transfer/import-screen';
import { ChecklistEditorScreen } from '../screens/urges/checklist/checklist-editor-screen';
import { QuestionEditorSheet } from '../screens/urges/checklist/question-editor-sheet';
import { UrgeReasonSheet } from '../screens/urges/timer/urge-reason-sheet';
import { WaitHistoryScreen } from '../screens/urges/waiting/wait-history-screen';
import { WaitItemEditorSheet } from '../screens/urges/waiting/wait-item-editor-sheet';
import { useAppSelector } from '../store/hooks';
import { selectIsOnboarded } from '../store/settings/settingsSlice';
import { selectIsStorageReady } from '../store/storage/storageSlice';
import type { RootState } from '../store/types';
import { type Colors, DARK_COLORS, LIGHT_COLORS } from '../theme/colors';
import type { RootStackParamList } from './routes';
import { TabNavigator } from './tab-navigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

function createTheme(baseTheme: Theme, { primary, background, card, text, border }: Colors): Theme {
  return { ...baseTheme, colors: { ...baseTheme.colors, primary, background, card, text, border } };
}

const LIGHT_THEME = createTheme(DefaultTheme, LIGHT_COLORS);
const DARK_THEME = createTheme(DarkTheme, DARK_COLORS);

function selectAppMode(state: RootState): 'recovery' | 'onboarding' | 'main' {
  if (!selectIsStorageReady(state)) return 'recovery';
  return selectIsOnboarded(state) ? 'main' : 'onboarding';
}

/** Gives each entry its own route, so that an open form never receives another entry's params. */
function getEditorId({ params }: { params?: { id: string } }): string {
  return params?.id ?? 'new';
}

export function RootNavigator({ onReady }: { onReady?(): void }): ReactElement {
  const mode = useAppSelector(selectAppMode);
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  return (
    // The key discards the open routes when the mode changes.
    <NavigationContainer key={mode} theme={theme} onReady={onReady}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {mode === 'recovery' && <Stack.Screen name="Recovery" component={RecoveryScreen} />}
        {mode === 'onboarding' && <Stack.Screen name="Onboarding" component={OnboardingScreen} />}
        {mode === 'main' && <Stack.Screen name="Tabs" component={TabNavigator} />}

        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Reminder" component={ReminderScreen} />
        <Stack.Screen name="Categories" component={CategoriesScreen} />
        <Stack.Screen name="Currency" component={CurrencyScreen} />
        <Stack.Screen name="DialFinish" component={DialFinishScreen} />
        <Stack.Screen name="WidgetGuide" component={WidgetGuideScreen} />
        <Stack.Screen name="Import" component={ImportScreen} />
        <Stack.Screen name="ChecklistEditor" component={ChecklistEditorScreen} />
        <Stack.Screen name="WaitHistory" component={WaitHistoryScreen} />
        <Stack.Screen name="ChallengeDetail" component={ChallengeDetailScreen} />

        {/* On iOS, an ordinary modal would cover the toasts of the root view. */}
        <Stack.Group
          screenOptions={{ presentation: 'containedModal', animation: 'slide_from_bottom' }}
        >
          <Stack.Screen name="Paywall" component={PaywallScreen} />
          <Stack.Screen name="Legal" component={LegalScreen} />
        </Stack.Group>

        <Stack.Group
          screenOptions={{ presentation: 'containedTransparentModal', animation: 'fade' }}
        >
          <Stack.Screen
            name="DayEditor"
            component={DayEditorSheet}
            getId={({ params }) => params.date}
          />
          <Stack.Screen name="EssentialsPicker" component={EssentialsPickerSheet} />
          <Stack.Screen
            name="ConfirmAnswer"
            component={ConfirmAnswerSheet}
            getId={({ params }) => params.widgetAnswerId ?? params.date}
          />
          <Stack.Screen name="Backfill" component={BackfillSheet} />
          <Stack.Screen name="CategoryEditor" component={CategoryEditorSheet} getId={getEditorId} />
          <Stack.Screen name="QuestionEditor" component={QuestionEditorSheet} getId={getEditorId} />
          <Stack.Screen name="WaitItemEditor" component={WaitItemEditorSheet} getId={getEditorId} />
          <Stack.Screen
            name="ChallengeEditor"
            component={ChallengeEditorSheet}
            getId={getEditorId}
          />
          <Stack.Screen name="UrgeReason" component={UrgeReasonSheet} />
          <Stack.Screen name="DeleteAllData" component={DeleteAllDataSheet} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
