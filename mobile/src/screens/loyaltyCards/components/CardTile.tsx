import { memo, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Icon } from '../../../components/Icon';
import { StarIcon } from '../../../components/StarIcon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { usePeople } from '../../../hooks/usePeople';
import { useNavigate } from '../../../navigation/useNavigate';
import { themedStyles } from '../../../theme';
import type { LoyaltyCard } from '../kinds';
import { getOwnerName } from '../rules/cards';
import { getCardAppearance } from '../rules/colors';
import { CardGradient } from './CardGradient';

interface CardTileProps {
  card: LoyaltyCard;
  isFavourite: boolean;
  isHighlighted: boolean;
}

export const CardTile = memo(function CardTile({ card, isFavourite, isHighlighted }: CardTileProps): ReactElement {
  const styles = useStyles();
  const people = usePeople();
  const { open } = useNavigate();
  const { textColor } = getCardAppearance(card.color);
  const owner = people.byId.get(card.ownerMemberId);
  const ownerName = getOwnerName(card, people);

  function handlePress(): void {
    // The search field's keyboard would cover the code.
    Keyboard.dismiss();
    open({ name: 'LoyaltyCard', params: { cardId: card.id } });
  }

  return (
    <Touchable
      aria-label={`${card.programme}, ${ownerName}${isFavourite ? ', favourite' : ''}`}
      onPress={handlePress}
      style={styles.touchable}
    >
      <CardGradient color={card.color} style={styles.tile}>
        <Text variant="strong" numberOfLines={2} style={{ color: textColor }}>
          {card.programme}
        </Text>
        <View style={styles.ownerRow}>
          <View aria-hidden style={styles.avatarOutline}>
            {owner ? (
              <Avatar member={owner} />
            ) : (
              <View style={styles.sharedAvatar}>
                <Icon name="users" size={14} tone="onSwatch" />
              </View>
            )}
          </View>
          <Text variant="label" numberOfLines={1} style={[styles.ownerName, { color: textColor }]}>
            {ownerName}
          </Text>
          {isFavourite && <StarIcon size={16} color={textColor} isFilled />}
        </View>
      </CardGradient>
      {isHighlighted && <View testID="highlight" style={styles.highlight} />}
    </Touchable>
  );
});

const useStyles = themedStyles(({ colors, radii, sizes, spacing }) => ({
  touchable: { flexGrow: 1 },
  tile: {
    flexGrow: 1,
    minHeight: 108,
    justifyContent: 'space-between',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.card,
  },
  ownerRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  avatarOutline: { padding: 1.5, borderRadius: radii.round, backgroundColor: colors.onSwatch },
  sharedAvatar: {
    width: sizes.mark,
    height: sizes.mark,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.scrim,
  },
  ownerName: { flex: 1 },
  highlight: {
    position: 'absolute',
    inset: -spacing.xs,
    borderWidth: 2,
    borderColor: colors.accent,
    borderRadius: radii.card + spacing.xs,
    pointerEvents: 'none',
  },
}));
