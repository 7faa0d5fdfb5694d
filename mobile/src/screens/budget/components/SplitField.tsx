import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Chip } from '../../../components/Chip';
import { ChoiceGroup } from '../../../components/ChoiceGroup';
import { Field } from '../../../components/form/Field';
import { useField, type FieldProps } from '../../../components/form/useField';
import { Row } from '../../../components/Row';
import { Stepper } from '../../../components/Stepper';
import { usePeople } from '../../../hooks/usePeople';
import type { Split } from '../kinds';
import { createSplit } from '../rules/balance';
import { describeSplit, getPayerName } from '../rules/labels';

interface SplitFieldProps<Values extends FieldValues> extends FieldProps<Values, Split | null> {
  /** Its two members, in its order, are the ones that the field offers. */
  baseSplit: Split;
  /** The first member's percentages that get a chip. */
  presetPercents: readonly number[];
}

export function SplitField<Values extends FieldValues>({
  baseSplit: [first, second],
  presetPercents,
  ...field
}: SplitFieldProps<Values>): ReactElement {
  const { value, onChange, caption } = useField<Values, Split | null>(field);
  const people = usePeople();
  const hasSameMembers = value?.[0].memberId === first.memberId && value[1].memberId === second.memberId;
  const selectedPercent = hasSameMembers ? value[0].percent : null;
  const [isCustom, setIsCustom] = useState(selectedPercent !== null && !presetPercents.includes(selectedPercent));
  const getSplit = (percent: number): Split => createSplit(first.memberId, second.memberId, percent);
  const firstName = getPayerName(first.memberId, people);

  function selectPreset(percent: number): void {
    setIsCustom(false);
    onChange(getSplit(percent));
  }

  function selectCustom(): void {
    setIsCustom(true);
    onChange(getSplit(selectedPercent ?? first.percent));
  }

  return (
    <Field {...caption}>
      <ChoiceGroup label={field.label}>
        {[...new Set(presetPercents)].map((percent) => (
          <Chip
            key={percent}
            label={describeSplit(getSplit(percent), people)}
            selected={!isCustom && percent === selectedPercent}
            onPress={() => selectPreset(percent)}
          />
        ))}
        <Chip label="Custom" selected={isCustom} onPress={selectCustom} />
      </ChoiceGroup>
      {isCustom && selectedPercent !== null && (
        <Row
          title={`${firstName} : ${getPayerName(second.memberId, people)}`}
          trailing={
            <Stepper
              label={`${firstName}’s share`}
              value={selectedPercent}
              min={0}
              max={100}
              format={(percent) => `${percent} : ${100 - percent}`}
              onChange={(percent) => onChange(getSplit(percent))}
            />
          }
        />
      )}
    </Field>
  );
}
