import type { IconName } from './Icon';

/** One of the things that chips, a pill switch or a select offer. */
export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  /** A second line, in a select. */
  hint?: string;
  /** How many records a filter holds. */
  count?: number;
  disabled?: boolean;
}

export interface Choice<Value> {
  /** What is being chosen. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: NoInfer<Value>) => unknown;
}

/** Without `labels`, each value is its own label. */
export const optionsOf = <Value extends string>(
  values: readonly Value[],
  labels?: Record<Value, string>,
): Option<Value>[] =>
  values.map(value => ({ value, label: labels?.[value] ?? value }));
