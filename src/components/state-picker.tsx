import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { ANSWERED_STATES, type AnsweredState } from '../models/dayRecord';
import { DAY_STATE_STYLES } from '../theme/dayStateStyles';
import { useColors } from '../theme/useColors';
import { Icon } from './icon';
import { COMPACT_FONT_SCALE, Text } from './text';

type StatePickerProps = {
  /** Names the day for screen readers. */
  label: string;
  value?: AnsweredState;
  canFreeze: boolean;
  hasLabels?: boolean;
  onChange(state: AnsweredState): void;
};

export function StatePicker({
  label,
  value,
  canFreeze,
  hasLabels = true,
  onChange,
}: StatePickerProps): ReactElement {
  const colors = useColors();
  return (
    <View role="radiogroup" aria-label={label} className="flex-row gap-1.5">
      {ANSWERED_STATES.map((state) => {
        const style = DAY_STATE_STYLES[state];
        const isSelected = state === value;
        const isDisabled = state === 'frozen' && !canFreeze;
        return (
          <Pressable
            key={state}
            role="radio"
            aria-label={style.label}
            aria-checked={isSelected}
            accessibilityHint={label}
            disabled={isDisabled}
            onPress={() => onChange(state)}
            className={clsx(
              'items-center justify-center gap-1 border-2 active:opacity-60',
              hasLabels ? 'flex-1 rounded-button py-2' : 'h-11 w-11 rounded-field',
              isDisabled && 'opacity-40',
            )}
            style={{
              backgroundColor: colors[isSelected ? style.fill : 'raised'],
              borderColor: colors[isSelected ? style.color : 'raised'],
            }}
          >
            <Icon name={style.icon} size={hasLabels ? 22 : 20} color={style.color} />
            {hasLabels && (
              <Text
                variant="captionStrong"
                color={isSelected ? style.color : 'text'}
                numberOfLines={1}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              >
                {style.label}
              </Text>
            )}
          </Pressable>
        );
      })}
    </View>
  );
}

/** Names the columns of a list of right-aligned pickers that have no labels. */
export function StateColumnHeadings(): ReactElement {
  return (
    <View aria-hidden className="flex-row justify-end gap-1.5">
      {ANSWERED_STATES.map((state) => (
        <Text
          key={state}
          variant="caption"
          color="muted"
          allowFontScaling={false}
          className="-mx-2 w-[60px] text-center"
        >
          {DAY_STATE_STYLES[state].label}
        </Text>
      ))}
    </View>
  );
}
