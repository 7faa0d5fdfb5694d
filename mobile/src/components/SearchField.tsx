import type { ReactElement } from 'react';
import { IconButton } from './IconButton';
import { Input } from './Input';

interface SearchFieldProps {
  /** Also the placeholder: "Search recipes". */
  label: string;
  value: string;
  onChange: (value: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ label, value, onChange, autoFocus }: SearchFieldProps): ReactElement {
  return (
    <Input
      role="searchbox"
      icon="search"
      label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={value !== '' && <IconButton icon="x" tone="muted" label="Clear search" onPress={() => onChange('')} />}
    />
  );
}
