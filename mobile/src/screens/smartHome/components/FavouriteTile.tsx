import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useNavigate } from '../../../navigation/useNavigate';
import { formatEntityState } from '../../../services/smartHome/labels';
import { themedStyles } from '../../../theme';
import { getPrimaryCoverAction } from '../rules/primaryAction';
import { MOVE_BUTTONS } from './CommandButtons';
import type { EntityControlProps } from './entityControlProps';
import { EntityIcon } from './EntityIcon';
import { LightToggle } from './LightToggle';

/** A half-width item of the carousel on Today, with one control. Its name opens the entity's full controls. */
export function FavouriteTile({
  isPending,
  ...controlProps
}: EntityControlProps & { isPending: boolean }): ReactElement {
  const styles = useStyles();
  const { open } = useNavigate();
  const { entity, disabled, onCommand } = controlProps;
  const coverButton = MOVE_BUTTONS.find(({ action }) => action === getPrimaryCoverAction(entity));

  return (
    <View style={styles.tile}>
      <View style={styles.header}>
        <EntityIcon entity={entity} isStale={disabled} />
        {entity.domain === 'light' && <LightToggle {...controlProps} />}
        {coverButton && (
          <IconButton
            variant="tinted"
            icon={coverButton.icon}
            label={`${coverButton.label} ${entity.name}`}
            disabled={disabled}
            onPress={() => onCommand({ action: coverButton.action })}
          />
        )}
        {entity.domain === 'scene' && (
          <IconButton
            variant="tinted"
            icon="play"
            label={`Activate ${entity.name}`}
            disabled={disabled || isPending}
            onPress={() => onCommand({ action: 'activate' })}
          />
        )}
      </View>
      <Touchable onPress={() => open({ name: 'SmartHome', params: { highlightId: entity.id } })} style={styles.text}>
        <Text variant="strong" numberOfLines={1}>
          {entity.name}
        </Text>
        <Text variant="caption" tone="muted" numberOfLines={1}>
          {formatEntityState(entity)}
        </Text>
      </Touchable>
    </View>
  );
}

const useStyles = themedStyles(({ colors, radii, sizes, spacing }) => ({
  tile: {
    flexGrow: 1,
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radii.card,
  },
  header: { minHeight: sizes.target, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  text: { minHeight: sizes.target, justifyContent: 'center' },
}));
