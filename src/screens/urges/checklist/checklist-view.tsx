import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useRef, useState } from 'react';
import { AccessibilityInfo, ScrollView, View } from 'react-native';

import { ActionBar } from '../../../components/action-bar';
import { Button } from '../../../components/button';
import { Card } from '../../../components/card';
import { StepBar } from '../../../components/progress-bar';
import { SummaryRow } from '../../../components/summary-row';
import { Text } from '../../../components/text';
import { useServices } from '../../../services/servicesContext';
import { useAppSelector } from '../../../store/hooks';
import { selectChecklist } from '../../../store/urges/checklistSlice';
import { toggleValue } from '../../../utils/toggleValue';
import { useOpenNewWaitItem } from '../waiting/useOpenNewWaitItem';
import { QuestionCard } from './question-card';

const SUMMARY_TITLE = 'You’ve thought it through';
/** Leaves the previous question in view above the current one. */
const SCROLL_MARGIN = 84;

export function ChecklistView(): ReactElement {
  const navigation = useNavigation();
  const { system } = useServices();
  const questions = useAppSelector(selectChecklist);
  const openNewWaitItem = useOpenNewWaitItem();
  const scrollViewRef = useRef<ScrollView>(null);
  const [checkedIds, setCheckedIds] = useState<string[]>([]);
  const checkedCount = questions.filter(({ id }) => checkedIds.includes(id)).length;
  const currentIndex = questions.findIndex(({ id }) => !checkedIds.includes(id));
  const isComplete = checkedCount === questions.length;

  function toggleQuestion(id: string): void {
    system.playHaptic('light');
    setCheckedIds(toggleValue(checkedIds, id));
  }

  function scrollToOffset(offset: number): void {
    scrollViewRef.current?.scrollTo({ y: Math.max(0, offset - SCROLL_MARGIN) });
  }

  function revealSummary(): void {
    scrollToOffset(0);
    AccessibilityInfo.announceForAccessibility(SUMMARY_TITLE);
  }

  return (
    <>
      <View className="-mt-2 px-5 pb-3">
        <View className="flex-row items-center justify-between">
          <Text variant="detail" color="muted" className="shrink">
            {isComplete
              ? `${checkedCount} of ${questions.length} considered`
              : `Question ${currentIndex + 1} of ${questions.length}`}
          </Text>
          <Button
            variant="text"
            size="small"
            label="Edit questions"
            onPress={() => navigation.navigate('ChecklistEditor')}
            className="-mr-2"
          />
        </View>
        <StepBar stepCount={questions.length} completedCount={checkedCount} />
      </View>
      <ScrollView
        ref={scrollViewRef}
        className="flex-1"
        contentContainerClassName="gap-3 px-4 pb-2"
      >
        {isComplete && (
          <Card onLayout={revealSummary} className="gap-3">
            <SummaryRow
              tone="kept"
              icon="leaf-outline"
              title={SUMMARY_TITLE}
              subtitle="There is no score and no right answer. The choice is yours."
            />
            <Button
              variant="outline"
              size="small"
              label="Start again"
              onPress={() => setCheckedIds([])}
            />
          </Card>
        )}
        {questions.map(({ id, text }, index) => (
          <QuestionCard
            key={id}
            text={text}
            isChecked={checkedIds.includes(id)}
            isCurrent={index === currentIndex}
            onToggle={() => toggleQuestion(id)}
            onLayout={(event) =>
              index === currentIndex && scrollToOffset(event.nativeEvent.layout.y)
            }
          />
        ))}
      </ScrollView>
      <ActionBar>
        <Button
          variant="secondary"
          icon="hourglass-outline"
          label="Put it on the waiting list"
          onPress={openNewWaitItem}
          className="flex-1"
        />
      </ActionBar>
    </>
  );
}
