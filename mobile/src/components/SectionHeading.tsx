import type { ReactElement } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../theme';
import type { Action } from './Button';
import { Text } from './Text';
import { TextLink } from './TextLink';

interface SectionHeadingProps {
  title: string;
  count?: number;
  action?: Action;
}

export function SectionHeading({ title, count, action }: SectionHeadingProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      <Text role="heading" aria-level={2} variant="label" tone="muted" style={styles.title}>
        {count === undefined ? title : `${title} · ${count}`}
      </Text>
      {action && <TextLink {...action} />}
    </View>
  );
}

const useStyles = themedStyles(({ spacing }) => ({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
}));
