import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { memberColors, themedStyles } from '../../theme';
import { ChoiceGroup } from '../ChoiceGroup';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { Field } from './Field';
import { useField, type FieldProps } from './useField';

interface ColorFieldProps<Values extends FieldValues> extends FieldProps<Values, string> {
  /** A colour not to offer, such as the partner's. */
  taken?: string;
  /** Defaults to `memberColors`. */
  palette?: readonly { name: string; value: string }[];
}

export function ColorField<Values extends FieldValues>({
  taken,
  palette = memberColors,
  ...field
}: ColorFieldProps<Values>): ReactElement {
  const styles = useStyles();
  const { value: chosen, onChange, caption } = useField<Values, string>(field);
  const offered = palette.filter(({ value }) => value !== taken || value === chosen);

  return (
    <Field {...caption}>
      <ChoiceGroup label={field.label}>
        {offered.map(({ name, value }) => (
          <Touchable
            key={value}
            role="radio"
            aria-label={name}
            aria-checked={value === chosen}
            onPress={() => onChange(value)}
            style={[styles.ring, value === chosen && styles.chosen]}
          >
            <View style={[styles.swatch, { backgroundColor: value }]}>
              {value === chosen && <Icon name="check" size={18} tone="onSwatch" />}
            </View>
          </Touchable>
        ))}
      </ChoiceGroup>
    </Field>
  );
}

const useStyles = themedStyles(({ colors, radii, sizes }) => ({
  ring: { width: sizes.target, height: sizes.target, padding: 2, borderRadius: radii.round },
  chosen: { borderWidth: 2, borderColor: colors.text },
  swatch: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
}));
