import {ScrollView, type ScrollViewProps} from 'react-native';

/** Keeps a scrollable usable while the keyboard is open. Spread it into a `FlatList` too. */
export const KEYBOARD_SCROLL_PROPS = {
  automaticallyAdjustKeyboardInsets: true,
  keyboardDismissMode: 'on-drag',
  keyboardShouldPersistTaps: 'handled',
} as const;

/** A screen's scrolling body, with the standard padding and gap. */
export function ScreenScrollView(props: ScrollViewProps) {
  return (
    <ScrollView
      contentContainerClassName="grow gap-3 px-5 pb-6 pt-1"
      {...KEYBOARD_SCROLL_PROPS}
      {...props}
    />
  );
}
