import { TextInput } from 'react-native';

/** The bottom sheet's input calls this on blur. react-native-web has only its former name. */
export function polyfillFocusedInput(): void {
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });
}
