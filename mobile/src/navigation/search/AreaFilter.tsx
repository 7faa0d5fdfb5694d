import { memo, useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { ChoiceGroup } from '../../components/ChoiceGroup';
import { themedStyles } from '../../theme';
import { useVisibleAreas } from '../AreasContext';
import type { SearchableArea } from './searchIndex';

/** Keeps part of the preceding chip in view. */
const SCROLL_MARGIN = 64;

interface AreaFilterProps {
  /** Null selects all areas. */
  selectedArea: SearchableArea | null;
  onChange: (area: SearchableArea | null) => void;
}

export const AreaFilter = memo(function AreaFilter({ selectedArea, onChange }: AreaFilterProps): ReactElement {
  const styles = useStyles();
  const areas = useVisibleAreas().filter(({ listSearchEntries }) => listSearchEntries);
  const scrollView = useRef<ScrollView>(null);
  const chipOffsets = useRef(new Map<SearchableArea | null, number>());

  useEffect(() => {
    const offset = chipOffsets.current.get(selectedArea) ?? 0;
    scrollView.current?.scrollTo({ x: Math.max(offset - SCROLL_MARGIN, 0) });
  }, [selectedArea]);

  return (
    <View>
      <ScrollView
        ref={scrollView}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <ChoiceGroup label="Where to search">
          <Chip label="All" selected={selectedArea === null} onPress={() => onChange(null)} />
          {areas.map((area) => (
            <View key={area.id} onLayout={({ nativeEvent }) => chipOffsets.current.set(area, nativeEvent.layout.x)}>
              <Chip label={area.title} selected={area === selectedArea} onPress={() => onChange(area)} />
            </View>
          ))}
        </ChoiceGroup>
      </ScrollView>
    </View>
  );
});

const useStyles = themedStyles(({ spacing }) => ({
  content: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
}));
