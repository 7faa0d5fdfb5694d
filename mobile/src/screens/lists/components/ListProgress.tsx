import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { themedStyles } from '../../../theme';
import type { List, ListItem } from '../kinds';
import { LoyaltyCardsLink } from './LoyaltyCardsLink';

interface ListProgressProps {
  list: List;
  items: readonly ListItem[];
}

export const ListProgress = memo(function ListProgress({ list, items }: ListProgressProps): ReactElement {
  const styles = useStyles();
  const ticked = items.filter(({ checked }) => checked).length;

  return (
    <View style={styles.progress}>
      <View style={styles.heading}>
        {items.length > 0 && (
          <Text variant="title" style={styles.count}>
            {ticked} of {items.length}
            <Text variant="caption" tone="muted">
              {list.isDefault ? ' in the basket' : ' ticked'}
            </Text>
          </Text>
        )}
        {list.isDefault && <LoyaltyCardsLink />}
      </View>
      {items.length > 0 && <ProgressBar label="Ticked so far" tone="done" value={ticked / items.length} />}
    </View>
  );
});

const useStyles = themedStyles(({ spacing }) => ({
  progress: { gap: spacing.xs, paddingHorizontal: spacing.gutter, paddingTop: spacing.xs, paddingBottom: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: spacing.sm },
  count: { flex: 1 },
}));
