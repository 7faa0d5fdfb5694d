import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { useHome } from '../../context/HomeContext';
import { themedStyles } from '../../theme';
import { IconButton } from '../IconButton';
import { PhotoButtons } from '../PhotoButtons';
import { StoredImage } from '../StoredImage';
import { Field } from './Field';
import { useField, type FieldProps } from './useField';

/** Holds a file's id, which the kind's `files` must name. */
export function PhotoField<Values extends FieldValues>(field: FieldProps<Values, string | null>): ReactElement {
  const styles = useStyles();
  const { files } = useHome();
  const { value, onChange, caption } = useField<Values, string | null>(field);

  return (
    <Field {...caption}>
      {value ? (
        <View>
          <StoredImage fileId={value} label={field.label} shape="banner" />
          <View style={styles.corner}>
            <IconButton
              variant="tinted"
              icon="x"
              label={`Remove ${field.label.toLowerCase()}`}
              onPress={() => onChange(null)}
            />
          </View>
        </View>
      ) : (
        <PhotoButtons onPick={async (photo) => onChange(await files.add(photo))} />
      )}
    </Field>
  );
}

const useStyles = themedStyles(({ spacing }) => ({
  corner: { position: 'absolute', top: spacing.sm, right: spacing.sm },
}));
