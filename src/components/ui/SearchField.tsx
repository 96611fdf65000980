import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {TextInput, View} from 'react-native';
import {useColors} from '../../hooks/useColors';
import {Icon} from './Icon';
import {IconButton} from './IconButton';

const MAX_SEARCH_LENGTH = 100;

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessibility label. */
  placeholder: string;
  /** A trailing action. */
  children?: ReactNode;
}

export function SearchField({
  value,
  onChangeText,
  placeholder,
  children,
}: SearchFieldProps) {
  const {t} = useTranslation();
  const colors = useColors();
  return (
    <View className="min-h-[52px] flex-row items-center rounded-full border border-border bg-surface pl-4 pr-1.5">
      <Icon name="magnify" color="muted" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        value={value}
        onChangeText={onChangeText}
        placeholder={placeholder}
        placeholderTextColor={colors.muted}
        maxLength={MAX_SEARCH_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        className="min-h-12 min-w-0 flex-1 px-2 font-regular text-[0.9375rem] text-body"
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          color="muted"
          label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
      {children}
    </View>
  );
}
