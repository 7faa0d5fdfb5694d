import { memo, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { StarIcon } from '../../../components/StarIcon';
import { Touchable } from '../../../components/Touchable';
import { isAvailable, type Entity } from '../../../services/smartHome/entities';
import { formatEntityState } from '../../../services/smartHome/labels';
import { themedStyles, useTheme } from '../../../theme';
import type { SendCommand } from '../hooks/useCommands';
import { CommandButtons, MOVE_BUTTONS, POWER_BUTTONS, TILT_BUTTONS } from './CommandButtons';
import type { EntityControlProps } from './entityControlProps';
import { EntityIcon } from './EntityIcon';
import { LightToggle } from './LightToggle';
import { PercentSlider } from './PercentSlider';

interface EntityCardProps {
  entity: Entity;
  disabled: boolean;
  isFavourite: boolean;
  isPending: boolean;
  highlighted: boolean;
  onCommand: SendCommand;
  onFavouriteChange: (entity: Entity, isFavourite: boolean) => void;
}

export const EntityCard = memo(function EntityCard({
  entity,
  disabled,
  isFavourite,
  isPending,
  highlighted,
  onCommand,
  onFavouriteChange,
}: EntityCardProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const controlProps: EntityControlProps = {
    entity,
    disabled,
    onCommand: (command) => void onCommand(entity, command),
  };

  return (
    <Card>
      <Row
        strong
        title={entity.name}
        subtitle={formatEntityState(entity)}
        tone={isAvailable(entity) ? 'text' : 'muted'}
        highlighted={highlighted}
        leading={<EntityIcon entity={entity} isStale={disabled} />}
        trailing={
          <>
            {entity.domain === 'light' && <LightToggle key={entity.id} {...controlProps} />}
            {entity.domain === 'scene' && (
              <Button
                compact
                variant="tinted"
                label="Activate"
                aria-label={`Activate ${entity.name}`}
                disabled={disabled || isPending}
                onPress={() => controlProps.onCommand({ action: 'activate' })}
              />
            )}
            <Touchable
              role="checkbox"
              aria-label={`Favourite ${entity.name}`}
              aria-checked={isFavourite}
              onPress={() => onFavouriteChange(entity, !isFavourite)}
              style={styles.star}
            >
              <StarIcon size={21} color={isFavourite ? colors.accent : colors.outline} isFilled={isFavourite} />
            </Touchable>
          </>
        }
      />
      {/* The list recycles this view; the key keeps a slider's drag state from passing to another entity. */}
      {entity.domain === 'light' && <LightControls key={entity.id} {...controlProps} />}
      {entity.domain === 'cover' && <CoverControls key={entity.id} {...controlProps} />}
    </Card>
  );
});

function LightControls(props: EntityControlProps): ReactElement {
  const { entity, disabled, onCommand } = props;
  return (
    <>
      {entity.state === 'unknown' && <CommandButtons buttons={POWER_BUTTONS} {...props} />}
      {entity.actions.includes('setBrightness') && (
        <PercentSlider
          label="Brightness"
          entityName={entity.name}
          percent={entity.state === 'on' ? entity.brightness : null}
          minPercent={1}
          disabled={disabled}
          onChange={(percent) => onCommand({ action: 'setBrightness', percent })}
        />
      )}
    </>
  );
}

function CoverControls(props: EntityControlProps): ReactElement {
  const { entity, disabled, onCommand } = props;
  return (
    <>
      <CommandButtons buttons={MOVE_BUTTONS} {...props} />
      {entity.actions.includes('setPosition') && (
        <PercentSlider
          label="Position"
          entityName={entity.name}
          percent={entity.position}
          disabled={disabled}
          onChange={(percent) => onCommand({ action: 'setPosition', percent })}
        />
      )}
      <CommandButtons buttons={TILT_BUTTONS} {...props} />
      {entity.actions.includes('setTilt') && (
        <PercentSlider
          label="Tilt"
          entityName={entity.name}
          percent={entity.tilt}
          disabled={disabled}
          onChange={(percent) => onCommand({ action: 'setTilt', percent })}
        />
      )}
    </>
  );
}

const useStyles = themedStyles(({ sizes, spacing }) => ({
  star: {
    width: sizes.target,
    height: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    marginLeft: -spacing.xs,
    marginRight: -spacing.md,
  },
}));
