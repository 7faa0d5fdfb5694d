import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Chip } from '../../../components/Chip';
import { ChoiceGroup } from '../../../components/ChoiceGroup';
import { Field } from '../../../components/form/Field';
import { OptionSheet } from '../../../components/OptionSheet';
import type { CardForm } from '../hooks/useCardForm';
import { CARD_FORMATS, getFormatLabel, type CardFormat } from '../rules/barcodeFormats';
import { findProgramme } from '../rules/programmes';

const COMMON_FORMATS: readonly CardFormat[] = ['ean13', 'code128', 'qr'];
const OTHER_FORMATS = CARD_FORMATS.filter((format) => !COMMON_FORMATS.includes(format));
const OTHER_OPTIONS = OTHER_FORMATS.map((value) => ({ value, label: getFormatLabel(value) }));

export function FormatField({ form }: { form: CardForm }): ReactElement {
  const [selectedFormat, programmeName] = useWatch({ control: form.control, name: ['format', 'programme'] });
  const [isOpen, setIsOpen] = useState(false);
  const isOther = OTHER_FORMATS.includes(selectedFormat);
  const programme = findProgramme(programmeName);
  const hint =
    programme && programme.format !== selectedFormat
      ? `Suggested for ${programme.name}: ${getFormatLabel(programme.format)}.`
      : undefined;

  function selectFormat(format: CardFormat): void {
    form.applyChanges({ format, isFormatConfirmed: true });
  }

  return (
    <Field label="Format" hint={hint}>
      <ChoiceGroup label="Format">
        {COMMON_FORMATS.map((format) => (
          <Chip
            key={format}
            label={getFormatLabel(format)}
            selected={format === selectedFormat}
            onPress={() => selectFormat(format)}
          />
        ))}
        <Chip
          label={isOther ? `Other: ${getFormatLabel(selectedFormat)}` : 'Other'}
          selected={isOther}
          onPress={() => setIsOpen(true)}
        />
      </ChoiceGroup>
      {isOpen && (
        <OptionSheet
          title="Other formats"
          options={OTHER_OPTIONS}
          value={selectedFormat}
          onChange={selectFormat}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
