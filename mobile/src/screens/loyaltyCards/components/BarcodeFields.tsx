import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { TextField } from '../../../components/form/TextField';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { Toggle } from '../../../components/Toggle';
import type { CardForm } from '../hooks/useCardForm';
import { isNumericFormat } from '../rules/barcodeFormats';
import { getNumberEditChanges } from '../rules/cardForm';
import { FormatField } from './FormatField';

const TOGGLE_LABEL = 'Barcode differs from the number';
const CODE_INPUT_PROPS = { autoCapitalize: 'none', autoCorrect: false, autoComplete: 'off' } as const;

/** The format, which selects the keypad, the printed number and, where it differs from the number, the barcode's content. */
export function BarcodeFields({ form, onScanPress }: { form: CardForm; onScanPress: () => void }): ReactElement {
  const { control, applyChanges, getValues } = form;
  const [format, barcodeValue] = useWatch({ control, name: ['format', 'barcodeValue'] });
  const hasBarcodeValue = barcodeValue !== null;
  const inputMode = isNumericFormat(format) ? 'numeric' : 'text';

  function handleToggle(isOn: boolean): void {
    const { exactValue, number } = getValues();
    applyChanges({ barcodeValue: isOn ? (exactValue ?? number) : null });
  }

  return (
    <>
      <FormatField form={form} />
      <TextField
        control={control}
        name="number"
        label="Card number"
        inputMode={hasBarcodeValue ? 'text' : inputMode}
        onChange={() => applyChanges(getNumberEditChanges(getValues()))}
        trailing={<IconButton icon="camera" tone="accent" label="Scan the barcode" onPress={onScanPress} />}
        {...CODE_INPUT_PROPS}
      />
      {format !== 'none' && (
        <Row
          title={TOGGLE_LABEL}
          trailing={<Toggle label={TOGGLE_LABEL} value={hasBarcodeValue} onChange={handleToggle} />}
        />
      )}
      {format !== 'none' && hasBarcodeValue && (
        <TextField
          control={control}
          name="barcodeValue"
          label="Barcode content"
          hint="This is what the till reads. The card number is shown beneath the code."
          inputMode={inputMode}
          {...CODE_INPUT_PROPS}
        />
      )}
    </>
  );
}
