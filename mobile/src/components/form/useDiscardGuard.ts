import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useConfirm, type Question } from '../../context/ConfirmContext';

const DISCARD: Question = {
  title: 'Discard your changes?',
  message: 'What you have entered here has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  destructive: true,
};

/** Asks before the screen closes over unsaved input, unless `isFinished` says at that moment that it is dealt with. */
export function useDiscardGuard(isDirty: boolean, isFinished?: () => boolean): void {
  const navigation = useNavigation();
  const confirm = useConfirm();

  usePreventRemove(isDirty, ({ data: { action } }) => {
    if (isFinished?.()) navigation.dispatch(action);
    else void confirm(DISCARD).then((isConfirmed) => isConfirmed && navigation.dispatch(action));
  });
}
