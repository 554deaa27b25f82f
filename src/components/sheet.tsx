import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useMemo, useRef, useState } from 'react';
import { TextInput, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './icon-button';
import { ModalLayer } from './modal-layer';
import { COMPACT_FONT_SCALE, Text } from './text';

const TOP_GAP = 12;
const MIN_BOTTOM_PADDING = 12;

// The default background is an accessibility element that announces itself as a slider.
function SheetBackground({ style }: ViewProps): ReactElement {
  return <View className="rounded-t-sheet bg-card" style={style} />;
}

type SheetProps = {
  title: string;
  /** The actions. They stay visible above the keyboard while `children` scrolls. */
  footer?: ReactNode;
  canSwipeToClose?: boolean;
  children: ReactNode;
};

/** The root of a transparent modal route. Closing the sheet goes back. */
export function Sheet({
  title,
  footer,
  canSwipeToClose = true,
  children,
}: SheetProps): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  // Dynamic sizing measures the scroll view alone, so the three parts are measured here.
  const [headerHeight, setHeaderHeight] = useState(1);
  const [contentHeight, setContentHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);
  const sheetHeight = Math.ceil(headerHeight + contentHeight + footerHeight);
  const snapPoints = useMemo(() => [sheetHeight], [sheetHeight]);

  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);

  /** The keyboard shrinks the scroll view, which does not follow the focused field by itself. */
  function revealFocusedInput(): void {
    if (!contentRef.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_x, y) =>
      scrollViewRef.current?.scrollTo({ y, animated: false }),
    );
  }

  function closeSheet(): void {
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <ModalLayer role="dialog" title={title} onDismiss={closeSheet}>
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        snapPoints={snapPoints}
        enableDynamicSizing={false}
        enablePanDownToClose={canSwipeToClose}
        enableOverDrag={false}
        overDragResistanceFactor={0}
        keyboardBlurBehavior="restore"
        topInset={insets.top + TOP_GAP}
        handleComponent={null}
        backgroundComponent={SheetBackground}
        onClose={closeSheet}
      >
        <View
          onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}
          className="pb-1 pl-4 pr-1.5 pt-2.5"
        >
          <View className="h-1 w-9 self-center rounded-full bg-border" />
          <View className="mt-1 flex-row items-center">
            <Text
              role="heading"
              variant="title"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              className="flex-1"
            >
              {title}
            </Text>
            <IconButton icon="close" label="Close" color="muted" onPress={closeSheet} />
          </View>
        </View>
        <BottomSheetScrollView
          ref={scrollViewRef}
          keyboardShouldPersistTaps="handled"
          onLayout={revealFocusedInput}
        >
          <View
            ref={contentRef}
            onLayout={(event) => setContentHeight(event.nativeEvent.layout.height)}
            className="gap-3 px-4"
          >
            {children}
          </View>
        </BottomSheetScrollView>
        <View
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          className="gap-1 px-4 pt-3"
          style={{ paddingBottom: Math.max(insets.bottom, MIN_BOTTOM_PADDING) }}
        >
          {footer}
        </View>
      </BottomSheet>
    </ModalLayer>
  );
}
