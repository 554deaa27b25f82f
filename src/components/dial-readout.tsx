import type { ReactElement } from 'react';
import { Text as NativeText, View } from 'react-native';

import { Text } from './text';

const MIN_SIZE_WITH_FOOTNOTE = 170;

type DialReadoutProps = {
  dialSize: number;
  value: string;
  unit?: string;
  footnote?: string;
};

/** The text on a dial's face. It scales with the dial instead of the system font size. */
export function DialReadout({ dialSize, value, unit, footnote }: DialReadoutProps): ReactElement {
  const fontSize = Math.round(dialSize * Math.min(0.3, 0.96 / value.length));
  return (
    <>
      <View
        accessible
        role="img"
        aria-label={unit ? `${value} ${unit}` : value}
        className="items-center"
      >
        <NativeText
          allowFontScaling={false}
          className="font-light text-text"
          style={{
            fontSize,
            lineHeight: Math.round(fontSize * 1.15),
            letterSpacing: -fontSize * 0.03,
          }}
        >
          {value}
        </NativeText>
        {unit !== undefined && (
          <Text variant="detail" color="muted" allowFontScaling={false} className="-mt-1">
            {unit}
          </Text>
        )}
      </View>
      {footnote !== undefined && dialSize >= MIN_SIZE_WITH_FOOTNOTE && (
        <Text
          variant="captionStrong"
          color="muted"
          allowFontScaling={false}
          className="absolute"
          style={{ top: dialSize * 0.82 }}
        >
          {footnote}
        </Text>
      )}
    </>
  );
}
