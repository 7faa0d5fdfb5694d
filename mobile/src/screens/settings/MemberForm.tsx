import type { ReactElement } from 'react';
import { ColorField } from '../../components/form/ColorField';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { useRecordForm } from '../../components/form/useRecordForm';
import { usePeople } from '../../hooks/usePeople';
import type { ScreenProps } from '../../navigation/routes';
import { memberKind } from '../../services/household/kinds';

export function MemberForm({ route }: ScreenProps<'MemberForm'>): ReactElement {
  const { memberId } = route.params;
  const { me, current } = usePeople();
  const form = useRecordForm({ kind: memberKind, id: memberId, defaults: {} });
  const other = current.find(({ id }) => id !== memberId);

  return (
    <FormScreen form={form} title={memberId === me.id ? 'About you' : 'About your partner'}>
      <TextField control={form.control} name="displayName" label="Display name" autoCapitalize="words" />
      <ColorField control={form.control} name="color" label="Colour" taken={other?.color} />
    </FormScreen>
  );
}
