import type { IconName } from '../theme';

export type OptionValue = string | number | boolean | null;

/** One of several things to choose from. */
export interface Option<Value extends OptionValue = OptionValue> {
  value: Value;
  label: string;
  icon?: IconName;
}
