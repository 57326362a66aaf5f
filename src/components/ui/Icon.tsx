import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import type { ComponentProps } from 'react';
import type { Tone } from './Text';
import { colors } from './theme';

export type IconName = ComponentProps<typeof MaterialDesignIcons>['name'];

interface Props {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export function Icon({ name, tone = 'text', size = 22 }: Props) {
  return <MaterialDesignIcons name={name} size={size} color={colors[tone]} aria-hidden />;
}
