import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type ReactElement, useState } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { StyleSheet, type TextInputProps, useWindowDimensions, View } from 'react-native';

import { FONT_FAMILIES, RADII } from '../theme/metrics';
import { useColors } from '../theme/useColors';
import { FieldError } from './field-error';
import { MAX_FONT_SCALE, Text } from './text';

const LABEL_LINE_HEIGHT = 16;

export type TextFieldProps<TValues extends FieldValues, TOutput> = TextInputProps & {
  control: Control<TValues, unknown, TOutput>;
  name: FieldPathByValue<TValues, string>;
  label: string;
  unit?: string;
};

/** A labelled form field for use inside a Sheet, with its error below it. */
export function TextField<TValues extends FieldValues, TOutput>({
  control,
  name,
  label,
  unit,
  ...inputProps
}: TextFieldProps<TValues, TOutput>): ReactElement {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const [isFocused, setIsFocused] = useState(false);
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const errorMessage = fieldState.error?.message;
  const validBorderColor = isFocused ? colors.accent : colors.raised;

  return (
    <View className="gap-1">
      {/* NativeWind does not style BottomSheetTextInput, so it takes a style object. */}
      <BottomSheetTextInput
        ref={ref}
        aria-label={label}
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.muted}
        style={[
          styles.input,
          inputProps.multiline && styles.multilineInput,
          {
            paddingTop: 8 + LABEL_LINE_HEIGHT * Math.min(fontScale, MAX_FONT_SCALE),
            color: colors.text,
            backgroundColor: colors.raised,
            borderColor: errorMessage ? colors.danger : validBorderColor,
          },
        ]}
        {...inputProps}
      />
      <View aria-hidden className="pointer-events-none absolute inset-x-3.5 top-2">
        <Text variant="caption" color="muted" numberOfLines={1}>
          {unit ? `${label} · ${unit}` : label}
        </Text>
      </View>
      <FieldError message={errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 56,
    paddingHorizontal: 12,
    paddingBottom: 6,
    borderWidth: 2,
    borderRadius: RADII.field,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: { minHeight: 80, textAlignVertical: 'top' },
});
