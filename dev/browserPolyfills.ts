import { BackHandler, TextInput } from 'react-native';

/** Supplies the React Native APIs that react-native-web lacks. */
export function installBrowserPolyfills(): void {
  // BottomSheetTextInput calls this when it loses focus.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => null });

  // Escape stands in for Android's back button.
  BackHandler.addEventListener = (_eventName, handler) => {
    function handleKeyDown(event: KeyboardEvent): void {
      if (event.key === 'Escape')
        handler({ type: 'hardwareBackPress', timeStamp: event.timeStamp });
    }
    document.addEventListener('keydown', handleKeyDown);
    return { remove: () => document.removeEventListener('keydown', handleKeyDown) };
  };
}
