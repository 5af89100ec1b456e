import { StyleSheet, type TextStyle } from 'react-native';

/** One style for each of the theme's values. A style written inline is worked out again at every render. */
export const stylesFor = <Name extends string, Value, Style extends TextStyle>(
  values: Record<Name, Value>,
  styleOf: (value: Value) => Style,
) =>
  StyleSheet.create(
    Object.fromEntries(
      Object.entries<Value>(values).map(([name, value]) => [
        name,
        styleOf(value),
      ]),
    ),
  ) as Record<Name, Style>;
