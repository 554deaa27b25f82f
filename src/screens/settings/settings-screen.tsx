import type { ReactElement } from 'react';

import { ListGroup, ListRow } from '../../components/list-group';
import { ScrollScreen } from '../../components/screen';
import type { RouteProps } from '../../navigation/routes';
import { selectActiveCategories } from '../../store/categories/categoriesSlice';
import { useAppSelector } from '../../store/hooks';
import { selectFormatters } from '../../store/settings/formatSelectors';
import { selectDialFinish, selectSettings } from '../../store/settings/settingsSlice';
import { DIAL_FINISH_STYLES } from '../../theme/dialFinishes';
import { DataSection } from './data-section';
import { ReminderPermissionHint } from './permission-hint';
import { PlanSection } from './plan-section';

export function SettingsScreen({ navigation: { navigate } }: RouteProps<'Settings'>): ReactElement {
  const { formatTime } = useAppSelector(selectFormatters);
  const { isReminderEnabled, reminderTime, currency, urgeReason } = useAppSelector(selectSettings);
  const categoryCount = useAppSelector(selectActiveCategories).length;
  const finish = useAppSelector(selectDialFinish);
  return (
    <ScrollScreen title="Settings">
      <ReminderPermissionHint />
      <ListGroup title="Every day">
        <ListRow
          icon="notifications-outline"
          label="Reminder"
          value={isReminderEnabled ? formatTime(reminderTime) : 'Off'}
          onPress={() => navigate('Reminder')}
        />
        <ListRow
          icon="home-outline"
          label="Essential categories"
          value={String(categoryCount)}
          onPress={() => navigate('Categories')}
        />
        <ListRow
          icon="heart-outline"
          label="My reason"
          value={urgeReason}
          onPress={() => navigate('UrgeReason')}
        />
        <ListRow
          icon="color-palette-outline"
          label="Dial finish"
          value={DIAL_FINISH_STYLES[finish].label}
          onPress={() => navigate('DialFinish')}
        />
        <ListRow
          icon="cash-outline"
          label="Currency"
          value={currency}
          onPress={() => navigate('Currency')}
        />
        <ListRow icon="apps-outline" label="Add a widget" onPress={() => navigate('WidgetGuide')} />
      </ListGroup>
      <DataSection />
      <PlanSection />
      <ListGroup title="About">
        <ListRow
          icon="shield-checkmark-outline"
          label="Privacy"
          onPress={() => navigate('Legal', { documentId: 'privacy' })}
        />
        <ListRow
          icon="document-text-outline"
          label="Terms"
          onPress={() => navigate('Legal', { documentId: 'terms' })}
        />
      </ListGroup>
      <ListGroup>
        <ListRow
          icon="trash-outline"
          label="Delete all data"
          isDestructive
          onPress={() => navigate('DeleteAllData')}
        />
      </ListGroup>
    </ScrollScreen>
  );
}
