import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { usePeople } from '../../hooks/usePeople';
import { BOTH, type Who } from '../../services/household/people';
import { MemberChoice } from '../MemberChoice';
import { memoizeField } from './memoizeField';
import { useField, type FieldProps } from './useField';

interface PersonFieldProps<Values extends FieldValues> extends FieldProps<Values, Who> {
  allowBoth?: boolean;
  bothLabel?: string;
}

/** Holds a member's id, or `BOTH`. */
export const PersonField = memoizeField(function PersonField<Values extends FieldValues>({
  allowBoth,
  bothLabel = 'Both',
  ...field
}: PersonFieldProps<Values>): ReactElement {
  const { value, onChange, caption } = useField<Values, Who>(field);
  const { current, byId } = usePeople();
  // A former partner stays a choice on what was theirs.
  const [original] = useState(value ? byId.get(value) : undefined);
  const members = original && !current.some(({ id }) => id === original.id) ? [...current, original] : current;

  return (
    <MemberChoice
      {...caption}
      members={members}
      otherOption={allowBoth ? { value: BOTH, label: bothLabel, icon: 'users' } : undefined}
      value={value}
      onChange={onChange}
    />
  );
});
