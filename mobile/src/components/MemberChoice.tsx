import type { ReactElement } from 'react';
import type { Member } from '../services/household/kinds';
import { Avatar } from './Avatar';
import { Chip } from './Chip';
import { ChoiceGroup } from './ChoiceGroup';
import { Field } from './form/Field';
import type { Option } from './option';

interface MemberChoiceProps {
  label: string;
  hint?: string;
  error?: string;
  members: readonly Pick<Member, 'id' | 'displayName' | 'color'>[];
  /** Follows the members, such as "Both". */
  otherOption?: Option<string>;
  /** A member id, or the value of `otherOption`. */
  value: string | undefined;
  onChange: (value: string) => void;
}

export function MemberChoice({ members, otherOption, value, onChange, ...caption }: MemberChoiceProps): ReactElement {
  return (
    <Field {...caption}>
      <ChoiceGroup label={caption.label}>
        {members.map((member) => (
          <Chip
            key={member.id}
            label={member.displayName}
            leading={<Avatar member={member} />}
            selected={value === member.id}
            onPress={() => onChange(member.id)}
          />
        ))}
        {otherOption && (
          <Chip
            label={otherOption.label}
            icon={otherOption.icon}
            selected={value === otherOption.value}
            onPress={() => onChange(otherOption.value)}
          />
        )}
      </ChoiceGroup>
    </Field>
  );
}
