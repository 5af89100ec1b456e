import {
  Ionicons,
  type IoniconsIconName,
} from '@react-native-vector-icons/ionicons/static';
import { memo } from 'react';
import { inkColor, type Ink } from './Text';

export type IconName = IoniconsIconName;

interface Props {
  name: IconName;
  size?: number;
  tone?: Ink;
  color?: string;
  /** Only for an icon that says something which no text beside it does. */
  label?: string;
}

export const Icon = memo(
  ({ name, size = 20, tone = 'muted', color, label }: Props) => {
    return (
      <Ionicons
        name={name}
        size={size}
        color={color ?? inkColor(tone)}
        role={label ? 'img' : undefined}
        aria-label={label}
        aria-hidden={!label}
      />
    );
  },
);
