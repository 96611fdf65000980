// The static entry omits the font from the bundle, because autolinking already packages it.
import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons/static';
import type {ComponentProps} from 'react';
import {type ColorToken, useColors} from '../../hooks/useColors';

export type IconName = ComponentProps<typeof MaterialDesignIcons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** Decorative: the surrounding control or text carries the label. */
export function Icon({name, size = 22, color = 'heading'}: IconProps) {
  const colors = useColors();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
    />
  );
}
