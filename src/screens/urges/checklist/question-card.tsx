import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import BouncyCheckbox from 'react-native-bouncy-checkbox';

import { Icon } from '../../../components/icon';
import { Text } from '../../../components/text';
import { useColors } from '../../../theme/useColors';

type QuestionCardProps = {
  text: string;
  isChecked: boolean;
  isCurrent: boolean;
  onToggle(): void;
  onLayout(event: LayoutChangeEvent): void;
};

export function QuestionCard({
  text,
  isChecked,
  isCurrent,
  onToggle,
  onLayout,
}: QuestionCardProps): ReactElement {
  const colors = useColors();
  return (
    <View
      onLayout={onLayout}
      className={clsx('rounded-card border-2 bg-card', isCurrent ? 'border-accent' : 'border-card')}
    >
      <BouncyCheckbox
        role="checkbox"
        aria-label={text}
        aria-checked={isChecked}
        useBuiltInState={false}
        isChecked={isChecked}
        onPress={onToggle}
        size={28}
        fillColor={colors.primary}
        style={[styles.row, isCurrent && styles.currentRow]}
        iconStyle={styles.box}
        innerIconStyle={[
          styles.box,
          { borderWidth: 2, borderColor: isChecked ? colors.primary : colors.muted },
        ]}
        iconComponent={isChecked && <Icon name="checkmark" size={20} color="onPrimary" />}
        textComponent={
          <Text
            variant={isCurrent ? 'title' : 'body'}
            color={isCurrent ? 'text' : 'muted'}
            className="flex-1"
          >
            {text}
          </Text>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row-reverse', gap: 12, padding: 14 },
  currentRow: { paddingVertical: 32 },
  box: { borderRadius: 9 },
});
