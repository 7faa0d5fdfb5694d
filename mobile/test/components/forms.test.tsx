import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { z } from 'zod';
import { FormScreen } from '../../src/components/form/FormScreen';
import { TextField } from '../../src/components/form/TextField';
import * as fieldHook from '../../src/components/form/useField';
import { useSchemaForm } from '../../src/components/form/useSchemaForm';
import { Frame } from '../../src/components/Frame';
import { OverlayProvider } from '../../src/components/OverlayProvider';
import { useToast } from '../../src/context/ToastContext';
import { requiredText } from '../../src/utils/validation';

const Stack = createNativeStackNavigator();
const schema = z.object({ name: requiredText('Enter a name.') });

async function openForm({ onSubmit = jest.fn(), onDelete = jest.fn() } = {}) {
  function PlantForm() {
    const toast = useToast();
    const form = useSchemaForm({ schema, defaults: { name: '' }, onSubmit: (output) => onSubmit(output, form) });
    return (
      <FormScreen form={form} title="New plant" onDelete={() => onDelete(toast)}>
        <TextField control={form.control} name="name" label="Name" onSubmitEditing={form.submit} />
      </FormScreen>
    );
  }

  const navigation = createNavigationContainerRef();
  render(
    <OverlayProvider>
      <NavigationContainer ref={navigation}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Plants">{() => <Frame>{null}</Frame>}</Stack.Screen>
          <Stack.Screen name="Form" component={PlantForm} />
        </Stack.Navigator>
      </NavigationContainer>
    </OverlayProvider>,
  );
  await act(async () => navigation.navigate('Form'));
  return { onSubmit, isOpen: () => navigation.getCurrentRoute().name === 'Form' };
}

const getNameField = () => screen.getByLabelText('Name');
const typeName = (text) => act(async () => fireEvent.changeText(getNameField(), text));
const pressButton = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));

test('a field renders once when its form opens', () => {
  const useField = jest.spyOn(fieldHook, 'useField');
  function NameForm() {
    const { control } = useSchemaForm({ schema, defaults: { name: '' }, onSubmit: jest.fn() });
    return <TextField control={control} name="name" label="Name" />;
  }

  render(<NameForm />);

  expect(useField).toHaveBeenCalledTimes(1);
  useField.mockRestore();
});

test('a double tap and Return together save once, and the form closes without asking', async () => {
  const { onSubmit, isOpen } = await openForm();
  await typeName('  Basil ');
  const save = screen.getByRole('button', { name: 'Save' });
  await act(async () => {
    fireEvent.press(save);
    fireEvent.press(save);
    fireEvent(getNameField(), 'submitEditing');
  });

  expect(onSubmit.mock.calls.map(([output]) => output)).toEqual([{ name: 'Basil' }]);
  expect(isOpen()).toBe(false);
});

test("the schema's message shows until the field is put right", async () => {
  const { onSubmit } = await openForm();
  await pressButton('Save');
  expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  expect(onSubmit).not.toHaveBeenCalled();

  await typeName('Basil');
  expect(screen.queryByText('Enter a name.')).toBeNull();
});

test.each([
  ['throws', () => Promise.reject(new Error('That name is taken.'))],
  ['marks a field', (_output, form) => form.setError('name', { message: 'That name is taken.' })],
])('a save that %s is shown, keeps what was typed and can be tried again', async (_failure, failSubmit) => {
  const { isOpen } = await openForm({ onSubmit: jest.fn().mockImplementationOnce(failSubmit) });
  await typeName('Basil');
  await pressButton('Save');
  expect(screen.getByText('That name is taken.')).toBeOnTheScreen();
  expect(getNameField()).toHaveDisplayValue('Basil');

  await pressButton('Save');
  expect(isOpen()).toBe(false);
});

test('an untouched form closes at once', async () => {
  const { isOpen } = await openForm();
  await pressButton('Close');
  expect(isOpen()).toBe(false);
});

test('typed text is discarded only after a question', async () => {
  const { onSubmit, isOpen } = await openForm();
  await typeName('Basil');
  await pressButton('Close');
  await pressButton('Keep editing');
  expect(getNameField()).toHaveDisplayValue('Basil');

  await pressButton('Close');
  await pressButton('Discard');
  expect(isOpen()).toBe(false);
  expect(onSubmit).not.toHaveBeenCalled();
});

test('a question needs no view controller on iOS', async () => {
  await openForm();
  await typeName('Basil');
  await pressButton('Close');
  expect(screen.UNSAFE_queryAllByType(FullWindowOverlay)).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(Platform.OS === 'ios' ? 0 : 1);
});

test('a cancelled deletion leaves the form open and still guarded', async () => {
  await openForm({ onDelete: jest.fn().mockResolvedValue(false) });
  await typeName('Basil');
  await pressButton('Delete');
  await pressButton('Close');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('Undo outlives the form that offered it', async () => {
  const onUndo = jest.fn();
  const { isOpen } = await openForm({ onDelete: (toast) => toast('Basil deleted', { onUndo }) });
  await typeName('Basil');
  await pressButton('Delete');
  expect(isOpen()).toBe(false);

  await pressButton('Undo');
  expect(onUndo).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Basil deleted')).toBeNull();
});
