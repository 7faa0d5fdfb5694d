import { useCallback, useRef, useState, type ReactElement } from 'react';
import { Pressable, View, type LayoutChangeEvent } from 'react-native';
import { Carousel, type CarouselPanGesture, type CarouselRef } from 'react-native-reanimated-carousel';
import { scheduleOnRN } from 'react-native-worklets';
import { themedStyles } from '../theme';
import { IconButton } from './IconButton';
import { SwipeGuard } from './swipeGuard';
import { Text } from './Text';

interface CardCarouselProps<Item> {
  /** Plural noun in the buttons' accessibility labels, as in "Next plants". */
  label: string;
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  /** Items per page, side by side. */
  columnCount?: number;
}

const PAN_THRESHOLD = 12;
const RENDERED_PAGE_COUNT = 3;

/** A horizontally paged row inside a `Card`, as high as its highest rendered page. */
export function CardCarousel<Item>({
  label,
  items,
  getKey,
  renderItem,
  columnCount = 1,
}: CardCarouselProps<Item>): ReactElement {
  const styles = useStyles();
  const pages = Array.from({ length: Math.ceil(items.length / columnCount) }, (_, pageIndex) => (
    <View key={pageIndex} style={styles.page}>
      {items.slice(pageIndex * columnCount, (pageIndex + 1) * columnCount).map((item) => (
        <View key={getKey(item)} style={[styles.column, { width: `${100 / columnCount}%` }]}>
          {renderItem(item)}
        </View>
      ))}
    </View>
  ));

  return <View style={styles.fullWidth}>{pages.length > 1 ? <Pager label={label} pages={pages} /> : pages}</View>;
}

function Pager({ label, pages }: { label: string; pages: ReactElement[] }): ReactElement {
  const styles = useStyles();
  const carousel = useRef<CarouselRef>(null);
  const isPanning = useRef(false);
  const [height, setHeight] = useState(0);
  const [snappedIndex, setSnappedIndex] = useState(0);
  const pageIndex = Math.min(snappedIndex, pages.length - 1);

  function handlePageLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setHeight((current) => Math.max(current, layout.height));
  }

  const handlePanStart = useCallback(() => (isPanning.current = true), []);
  const handlePanEnd = useCallback(() => setTimeout(() => (isPanning.current = false)), []);

  // The offsets leave vertical drags to the enclosing scroll view.
  const configurePanGesture = useCallback(
    (gesture: CarouselPanGesture) =>
      gesture
        .activeOffsetX([-PAN_THRESHOLD, PAN_THRESHOLD])
        .failOffsetY([-PAN_THRESHOLD, PAN_THRESHOLD])
        .onStart(() => {
          'worklet';
          scheduleOnRN(handlePanStart);
        })
        .onFinalize(() => {
          'worklet';
          scheduleOnRN(handlePanEnd);
        }),
    [handlePanStart, handlePanEnd],
  );

  return (
    // Absorbs presses, so that a pan or a press on a disabled button does not press the enclosing card.
    <Pressable accessible={false} tabIndex={-1}>
      <SwipeGuard value={isPanning}>
        <Carousel
          ref={carousel}
          data={pages}
          loop={false}
          renderWindowSize={RENDERED_PAGE_COUNT}
          renderItem={({ item }) => <View onLayout={handlePageLayout}>{item}</View>}
          onConfigurePanGesture={configurePanGesture}
          onSnapToItem={setSnappedIndex}
          style={{ width: '100%', height }}
        />
      </SwipeGuard>
      <View style={styles.controls}>
        <IconButton
          icon="chevron-left"
          label={`Previous ${label}`}
          tone="muted"
          disabled={pageIndex === 0}
          onPress={() => carousel.current?.prev()}
        />
        <Text variant="caption" tone="muted">{`${pageIndex + 1} of ${pages.length}`}</Text>
        <IconButton
          icon="chevron-right"
          label={`Next ${label}`}
          tone="muted"
          disabled={pageIndex === pages.length - 1}
          onPress={() => carousel.current?.next()}
        />
      </View>
    </Pressable>
  );
}

const useStyles = themedStyles(({ spacing }) => ({
  // Cancels the card's padding, so that pages slide up to its border.
  fullWidth: { marginHorizontal: -spacing.lg },
  page: { flexDirection: 'row', paddingHorizontal: spacing.lg - spacing.xs },
  column: { paddingHorizontal: spacing.xs },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: -spacing.md,
  },
}));
