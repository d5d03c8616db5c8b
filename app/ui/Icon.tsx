import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import type {ComponentProps} from 'react';
import {colors, type ColorName} from '../styles/tokens';

export type IconName = ComponentProps<typeof MaterialDesignIcons>['name'];

type Props = {name: IconName; size?: number; color?: ColorName};

const Icon = ({name, size = 22, color = 'text'}: Props) => (
  <MaterialDesignIcons
    name={name}
    size={size}
    color={colors[color]}
    aria-hidden
  />
);

export default Icon;
