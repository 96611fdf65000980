import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import {Pressable, Text, View} from 'react-native';
import {Icon, type IconName} from '../components/ui/Icon';
import {useIsLargeText} from '../components/ui/LargeTextContext';
import {useLanguage} from '../hooks/useLanguage';
import type {TabParamList} from './navigation.types';

type TabName = keyof TabParamList;

const TAB_ICONS: Record<TabName, {selected: IconName; unselected: IconName}> = {
  Announcements: {selected: 'bullhorn', unselected: 'bullhorn-outline'},
  Prices: {selected: 'chart-box', unselected: 'chart-box-outline'},
  Guide: {
    selected: 'book-open-page-variant',
    unselected: 'book-open-page-variant-outline',
  },
  News: {
    selected: 'newspaper-variant',
    unselected: 'newspaper-variant-outline',
  },
  Settings: {selected: 'cog', unselected: 'cog-outline'},
};

interface TabButtonProps {
  name: TabName;
  isSelected: boolean;
  onPress: () => void;
}

function TabButton({name, isSelected, onPress}: TabButtonProps) {
  const {t} = useTranslation();
  const label = t(`common.tabs.${name}`);
  const language = useLanguage();
  // Only the Korean labels are short enough to enlarge.
  const isLabelEnlarged = useIsLargeText() && language === 'ko';
  const sizeClasses = isLabelEnlarged
    ? 'text-[18px] leading-[22px]'
    : 'text-[12px] leading-[16px]';
  const icons = TAB_ICONS[name];
  const indicatorClass = isSelected ? 'bg-primary' : 'bg-surface';
  const labelClass = isSelected ? 'text-heading' : 'text-muted';
  return (
    <Pressable
      role="tab"
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      className="grow items-center gap-0.5 py-2 active:opacity-60">
      <View
        className={`h-8 w-[52px] items-center justify-center rounded-full ${indicatorClass}`}>
        <Icon
          name={isSelected ? icons.selected : icons.unselected}
          color={isSelected ? 'on-primary' : 'muted'}
        />
      </View>
      {/* Five fully scaled labels cannot fit. As in the system tab bar, a long press shows one. */}
      <Text
        allowFontScaling={false}
        className={`font-strong ${sizeClasses} ${labelClass}`}>
        {label}
      </Text>
    </Pressable>
  );
}

export function TabBar({state, navigation, insets}: BottomTabBarProps) {
  function selectTab(route: (typeof state.routes)[number]) {
    // `useScrollToTop` listens for this event.
    navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    navigation.navigate(route.name);
  }

  return (
    <View
      role="tablist"
      className="flex-row rounded-t-card border border-b-0 border-border bg-surface px-2"
      style={{paddingBottom: insets.bottom}}>
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          name={route.name as TabName}
          isSelected={index === state.index}
          onPress={() => selectTab(route)}
        />
      ))}
    </View>
  );
}
