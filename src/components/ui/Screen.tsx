import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {type ReactNode, useContext} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

interface ScreenProps {
  children: ReactNode;
  /** The content of a sticky action bar. */
  footer?: ReactNode;
}

/** The root of every screen. It keeps content clear of the status bar and the home indicator. */
export function Screen({children, footer}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  return (
    <View
      className="flex-1 bg-background"
      style={{
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}>
      <View className="flex-1">{children}</View>
      {footer && (
        <View className="flex-row items-center gap-2 border-t border-border bg-surface px-5 py-3">
          {footer}
        </View>
      )}
      <View
        className={footer ? 'bg-surface' : 'bg-background'}
        style={{height: bottomInset}}
      />
    </View>
  );
}
