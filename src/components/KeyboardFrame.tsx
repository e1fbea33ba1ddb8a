import { createContext, use, type ReactNode } from 'react';
import { KeyboardAvoidingView, type ViewProps } from 'react-native';

/** The distance from the top of the window to the top of the screens. */
export const ScreenOffsetContext = createContext(0);

/** KeyboardAvoidingView measures itself relative to its parent, so it needs the height of whatever is above the screen. */
export function KeyboardFrame(props: ViewProps): ReactNode {
  return <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={use(ScreenOffsetContext)} {...props} />;
}
