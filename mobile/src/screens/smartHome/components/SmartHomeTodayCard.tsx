import type { ReactElement } from 'react';
import { CardCarousel } from '../../../components/CardCarousel';
import { Notice } from '../../../components/Notice';
import { TodayCard } from '../../../components/TodayCard';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { findCurrentEntity, isAvailable } from '../../../services/smartHome/entities';
import type { SmartHomeConfig } from '../../../services/smartHome/store';
import { useEntities } from '../hooks/useEntities';
import { useSmartHomeConfig } from '../hooks/useSmartHomeConfig';
import { getErrorText } from '../rules/messages';
import { FavouriteTile } from './FavouriteTile';

export function SmartHomeTodayCard(): ReactElement | null {
  const { config } = useSmartHomeConfig();
  if (!config) return null;

  return (
    <TodayCard
      icon="home"
      title="Smart home"
      linkLabel="All devices"
      destination={{ name: 'SmartHome' }}
      isEmpty={config.favourites.length === 0}
      emptyMessage="Star your favourites"
    >
      <FavouriteCarousel config={config} />
    </TodayCard>
  );
}

function FavouriteCarousel({ config }: { config: SmartHomeConfig }): ReactElement {
  const { entities, getOptimisticEntity, errorCode, hasPendingCommand, sendCommand } = useEntities(config);
  const isLargeText = useIsLargeText();

  return (
    <>
      {errorCode && <Notice icon="alert-circle" message={getErrorText(errorCode).title} />}
      <CardCarousel
        label="favourites"
        items={config.favourites.map((favourite) => getOptimisticEntity(findCurrentEntity(favourite, entities)))}
        columnCount={isLargeText || config.favourites.length === 1 ? 1 : 2}
        getKey={({ id }) => id}
        renderItem={(entity) => (
          <FavouriteTile
            entity={entity}
            disabled={errorCode !== null || !isAvailable(entity)}
            isPending={hasPendingCommand(entity.id)}
            onCommand={(command) => void sendCommand(entity, command)}
          />
        )}
      />
    </>
  );
}
