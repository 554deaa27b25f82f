import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ActionBar } from '../../../components/action-bar';
import { Button } from '../../../components/button';
import { EmptyState } from '../../../components/empty-state';
import { Headline } from '../../../components/headline';
import { ListGroup, ListRow } from '../../../components/list-group';
import { ScrollContent } from '../../../components/screen';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { useDialSize } from '../../../components/useDialSize';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectSettings } from '../../../store/settings/settingsSlice';
import {
  cancelUrgeTimer,
  pauseUrgeTimer,
  resumeUrgeTimer,
  selectUrgeSession,
  startUrgeTimer,
} from '../../../store/urges/urgeSessionSlice';
import { useOpenNewWaitItem } from '../waiting/useOpenNewWaitItem';
import { TimerDial } from './timer-dial';
import { TimerHints } from './timer-hints';

const MAX_DIAL_SIZE = 284;
const RESERVED_HEIGHT = 410;
const DONE_TITLE = 'The ten minutes are up.';

const PRIMARY_ACTIONS = {
  cancelled: { label: 'Start', icon: 'play', createThunk: startUrgeTimer },
  running: { label: 'Pause', icon: 'pause', createThunk: pauseUrgeTimer },
  paused: { label: 'Resume', icon: 'play', createThunk: resumeUrgeTimer },
  done: { label: 'Done', icon: 'checkmark', createThunk: cancelUrgeTimer },
} as const;

type TimerViewProps = { onShowChecklist(): void };

function DoneContent({ onShowChecklist }: TimerViewProps): ReactElement {
  const openNewWaitItem = useOpenNewWaitItem();
  useAnnouncement(DONE_TITLE);
  return (
    <EmptyState
      icon="checkmark"
      title={DONE_TITLE}
      message="Nothing is scored. If it’s still on your mind, these may help."
    >
      <ListGroup>
        <ListRow icon="list-outline" label="Go through the checklist" onPress={onShowChecklist} />
        <ListRow
          icon="hourglass-outline"
          label="Put it on the waiting list"
          onPress={openNewWaitItem}
        />
      </ListGroup>
    </EmptyState>
  );
}

function CountdownContent({ isActive }: { isActive: boolean }): ReactElement {
  const navigation = useNavigation();
  const { urgeReason } = useAppSelector(selectSettings);
  const dialSize = useDialSize(MAX_DIAL_SIZE, RESERVED_HEIGHT);
  return (
    <View className="grow items-center justify-center gap-3">
      <TimerDial size={dialSize} />
      {isActive ? (
        <Headline
          title="Let the urge pass"
          message="You can put the phone down. Nothing is scored, whatever you decide."
        />
      ) : (
        <Headline
          title="Give it ten minutes"
          message="An urge often fades by itself. Start the timer, and decide afterwards."
        />
      )}
      <Button
        variant={urgeReason ? 'outline' : 'text'}
        size="small"
        icon={urgeReason ? 'heart' : 'heart-outline'}
        iconColor="accent"
        label={urgeReason ?? 'Add my reason'}
        accessibilityLabel={urgeReason && `My reason, ${urgeReason}`}
        onPress={() => navigation.navigate('UrgeReason')}
        className="max-w-full px-4"
      />
    </View>
  );
}

export function TimerView({ onShowChecklist }: TimerViewProps): ReactElement {
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectUrgeSession)?.status ?? 'cancelled';
  const isActive = status === 'running' || status === 'paused';
  const { label, icon, createThunk } = PRIMARY_ACTIONS[status];
  return (
    <>
      <ScrollContent>
        {isActive && <TimerHints />}
        {status === 'done' ? (
          <DoneContent onShowChecklist={onShowChecklist} />
        ) : (
          <CountdownContent isActive={isActive} />
        )}
      </ScrollContent>
      <ActionBar>
        {status !== 'cancelled' && (
          <Button
            variant="secondary"
            label={isActive ? 'Cancel' : 'Start again'}
            onPress={() => dispatch(isActive ? cancelUrgeTimer() : startUrgeTimer())}
            className="flex-1"
          />
        )}
        <Button
          icon={icon}
          label={label}
          onPress={() => dispatch(createThunk())}
          className="flex-1"
        />
      </ActionBar>
    </>
  );
}
