import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface DateTimeInputProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`, with no time zone. */
  value: string | null;
  onChange: (value: string) => void;
  /** The accessible name. */
  label: string;
  /** The earliest and latest day on offer. Android cannot bound a time. */
  min?: string;
  max?: string;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  /** What the control looks like. It is made pressable here. */
  children: ReactNode;
}
