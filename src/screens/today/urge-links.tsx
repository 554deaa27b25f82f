import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '../../components/icon';
import { PressableScale } from '../../components/pressable-scale';
import { COMPACT_FONT_SCALE, Text } from '../../components/text';
import type { UrgeTool } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectChecklist } from '../../store/urges/checklistSlice';
import { selectOpenWaitItems, selectReadyItemCount } from '../../store/urges/waitItemsSlice';
import { formatCountdown } from '../../utils/duration';
import { formatCount } from '../../utils/formatCount';
import { useUrgeTimer } from '../urges/timer/useUrgeTimer';

type UrgeLinkProps = {
  tool: UrgeTool;
  icon: IconName;
  label: string;
  detail: string;
  isHighlighted?: boolean;
};

function UrgeLink({
  tool,
  icon,
  label,
  detail,
  isHighlighted = false,
}: UrgeLinkProps): ReactElement {
  const navigation = useNavigation();
  return (
    <PressableScale
      aria-label={`${label}, ${detail}`}
      onPress={() => navigation.navigate('Tabs', { screen: 'Urges', params: { tool } })}
      className="flex-1 rounded-card bg-card py-3 pl-3.5 pr-1"
    >
      <Icon name={icon} size={20} />
      <Text variant="detailStrong" maxFontSizeMultiplier={COMPACT_FONT_SCALE} className="mt-1.5">
        {label}
      </Text>
      <Text
        variant={isHighlighted ? 'captionStrong' : 'caption'}
        color={isHighlighted ? 'accent' : 'muted'}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {detail}
      </Text>
    </PressableScale>
  );
}

function TimerLink(): ReactElement {
  const { status, remainingMs } = useUrgeTimer();
  const isActive = status === 'running' || status === 'paused';
  const countdown = `${formatCountdown(remainingMs)} ${status === 'paused' ? 'paused' : 'left'}`;
  return (
    <UrgeLink
      tool="timer"
      icon="timer-outline"
      label="Timer"
      detail={isActive ? countdown : '10 minutes'}
      isHighlighted={isActive}
    />
  );
}

export function UrgeLinks(): ReactElement {
  const questionCount = useAppSelector(selectChecklist).length;
  const openCount = useAppSelector(selectOpenWaitItems).length;
  const readyCount = useAppSelector(selectReadyItemCount);
  const waitingDetail = openCount > 0 ? formatCount(openCount, 'item') : 'Nothing yet';
  return (
    <View className="flex-row gap-2.5">
      <TimerLink />
      <UrgeLink
        tool="checklist"
        icon="list-outline"
        label="Checklist"
        detail={formatCount(questionCount, 'question')}
      />
      <UrgeLink
        tool="waiting"
        icon="hourglass-outline"
        label="Waiting"
        detail={readyCount > 0 ? `${readyCount} ready` : waitingDetail}
        isHighlighted={readyCount > 0}
      />
    </View>
  );
}
