import { StackActions, useNavigation } from '@react-navigation/native';
import { useToast } from '../context/ToastContext';
import { useAreas, useVisibleAreas } from './AreasContext';
import type { Destination } from './routes';
import { useNavigate } from './useNavigate';

/** Opens the destination of a link or a notification. Its area may be hidden, and a form may be open. */
export function useExternalNavigation(): (destination: Destination) => void {
  const areas = useAreas();
  const visibleAreas = useVisibleAreas();
  const navigation = useNavigation();
  const { open } = useNavigate();
  const showToast = useToast();

  return (destination) => {
    const { name, params } = destination;
    const area = areas.find(({ pages, modals }) => name in { ...pages, ...modals });
    if (!area) return;
    if (!visibleAreas.includes(area)) showToast(`${area.title} is hidden. You can show it again in Settings.`);
    else if (name in area.pages) open(destination);
    // Navigating would give the new parameters to an open form of the same name, which may be editing another record.
    else navigation.dispatch(StackActions.push(name, params));
  };
}
