import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StarIcon } from '../../../components/StarIcon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useRecords } from '../../../hooks/useRecords';
import { themedStyles } from '../../../theme';
import { setFavourite } from '../edits/cards';
import { useFavouriteIds } from '../hooks/useCards';
import type { LoyaltyCard } from '../kinds';
import { BARCODE_FORMATS, type BarcodeShape } from '../rules/barcodeFormats';
import { formatCardNumber, getBarcode } from '../rules/cards';
import { getCardAppearance } from '../rules/colors';
import { BarcodeView } from './BarcodeView';
import { CardGradient } from './CardGradient';

const CODE_HEIGHTS: Record<BarcodeShape, number> = { linear: 180, stacked: 160, square: 300 };
const MAX_TITLE_SIZED_NUMBER_LENGTH = 22;

export function CardFace({ card, onEnlarge }: { card: LoyaltyCard; onEnlarge: () => void }): ReactElement {
  const styles = useStyles();
  const records = useRecords();
  const isFavourite = useFavouriteIds().has(card.id);
  const { textColor } = getCardAppearance(card.color);
  const barcode = getBarcode(card);
  const number = formatCardNumber(card);

  return (
    <View style={styles.card}>
      <CardGradient color={card.color} style={styles.header}>
        <Text
          role="heading"
          aria-level={2}
          variant="title"
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
          style={[styles.programme, { color: textColor }]}
        >
          {card.programme}
        </Text>
        <Touchable
          role="checkbox"
          aria-label="Favourite"
          aria-checked={isFavourite}
          onPress={() => setFavourite(records, card.id, !isFavourite)}
          style={styles.favourite}
        >
          <StarIcon size={24} color={textColor} isFilled={isFavourite} />
        </Touchable>
      </CardGradient>
      {barcode && (
        <Touchable
          aria-label="Show the code full screen"
          onPress={onEnlarge}
          style={{ height: CODE_HEIGHTS[BARCODE_FORMATS[barcode.format].shape] }}
        >
          <BarcodeView barcode={barcode} />
        </Touchable>
      )}
      <Text
        selectable
        centered
        variant={number.length > MAX_TITLE_SIZED_NUMBER_LENGTH ? 'heading' : 'title'}
        style={[styles.number, !barcode && styles.numberOnly]}
      >
        {number}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ colors, radii, sizes, spacing }) => ({
  card: {
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radii.sheet,
    backgroundColor: colors.codePaper,
    overflow: 'hidden',
  },
  header: { flexDirection: 'row', alignItems: 'center', padding: spacing.lg, paddingRight: spacing.sm },
  programme: { flex: 1 },
  favourite: { width: sizes.target, height: sizes.target, alignItems: 'center', justifyContent: 'center' },
  number: { paddingHorizontal: spacing.md, paddingBottom: spacing.lg, color: colors.codeInk },
  numberOnly: { marginTop: spacing.xxl + spacing.lg, marginBottom: spacing.xxl },
}));
