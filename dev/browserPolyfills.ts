import { Animated, BackHandler, TextInput } from 'react-native';

const MAX_CLICK_DISTANCE = 10;

/** BottomSheetTextInput looks up the focused input, and resolves its node through `_scrollRef`. */
function installTextInputLookup(): void {
  Object.assign(TextInput.State, { currentlyFocusedInput: () => null });
  Object.defineProperty(HTMLElement.prototype, '_scrollRef', {
    get() {
      return this;
    },
  });
}

/** A browser has no native animation driver, which the bouncy checkbox requests. */
function disableNativeDriver(): void {
  const { spring, timing } = Animated;
  Object.assign(Animated, {
    spring: (value, config) => spring(value, { ...config, useNativeDriver: false }),
    timing: (value, config) => timing(value, { ...config, useNativeDriver: false }),
  } satisfies Partial<typeof Animated>);
}

/** On a phone a drag cancels the press under the finger. A mouse drag ends in a click instead. */
function suppressClickAfterDrag(): void {
  let start = { x: 0, y: 0 };
  document.addEventListener('pointerdown', ({ x, y }) => (start = { x, y }), true);
  document.addEventListener(
    'click',
    (event) => {
      const distance = Math.hypot(event.x - start.x, event.y - start.y);
      if (event.detail > 0 && distance > MAX_CLICK_DISTANCE) event.stopPropagation();
    },
    true,
  );
}

/** Escape calls the handlers that are registered for Android's back button. */
function installBackHandler(): void {
  BackHandler.addEventListener = (_eventName, handler) => {
    function handleKeyDown(event: KeyboardEvent): void {
      if (event.key === 'Escape')
        handler({ type: 'hardwareBackPress', timeStamp: event.timeStamp });
    }
    document.addEventListener('keydown', handleKeyDown);
    return { remove: () => document.removeEventListener('keydown', handleKeyDown) };
  };
}

/** react-native-web ignores `thumbColor` while a Switch is on. */
function installSwitchThumbColor(): void {
  const rule = 'div:has(+ input[role=switch]) { background-color: white !important }';
  document.head.insertAdjacentHTML('beforeend', `<style>${rule}</style>`);
}

/** Supplies the React Native behaviour that react-native-web lacks. */
export function installBrowserPolyfills(): void {
  installTextInputLookup();
  disableNativeDriver();
  suppressClickAfterDrag();
  installBackHandler();
  installSwitchThumbColor();
}
