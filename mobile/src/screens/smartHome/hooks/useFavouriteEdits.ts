import { useMemo } from 'react';
import { usePorts } from '../../../context/PortsContext';
import { useToast } from '../../../context/ToastContext';
import type { Entity } from '../../../services/smartHome/entities';
import { getSmartHomeStore } from '../../../services/smartHome/store';

interface FavouriteEdits {
  setFavourite: (entity: Entity, isFavourite: boolean) => void;
  setFavouriteLight: (light: Entity) => void;
}

export function useFavouriteEdits(): FavouriteEdits {
  const store = getSmartHomeStore(usePorts());
  const showToast = useToast();

  return useMemo(() => {
    const handleError = (): void => showToast('Your favourites couldn’t be saved. Is your phone’s storage full?');

    return {
      setFavourite: (entity, isFavourite) => void store.setFavourite(entity, isFavourite).catch(handleError),
      setFavouriteLight: (light) => void store.setFavouriteLight(light).catch(handleError),
    };
  }, [showToast, store]);
}
