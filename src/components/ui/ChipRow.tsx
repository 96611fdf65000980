import type {PropsWithChildren} from 'react';
import {ScrollView, View} from 'react-native';

/** Scrolls chips from edge to edge, extending over the screen's horizontal padding. */
export function ChipRow({children}: PropsWithChildren) {
  return (
    <View className="-mx-5 -my-1">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-5 py-1">
        {children}
      </ScrollView>
    </View>
  );
}
