import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { usePorts } from '../context/PortsContext';
import { useAreas } from './AreasContext';

/** Opens text that another app has shared in the area that accepts it. Call it from a screen of the root stack. */
export function useIncomingShares(): void {
  const { incomingShares } = usePorts();
  const navigation = useNavigation();
  const getDestination = useAreas().find((area) => area.getSharedTextDestination)?.getSharedTextDestination;

  useEffect(() => {
    if (!getDestination) return;
    return incomingShares.onText((text) => {
      const { name, params } = getDestination(text);
      // A push keeps an open form and its input underneath, even another import.
      navigation.dispatch(StackActions.push(name, params));
    });
  }, [getDestination, incomingShares, navigation]);
}
