import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/Text';
import type { RecoveryCredentials } from '../../../services/session/recoveryCode';
import { serverLabel } from '../../../services/session/serverAddress';
import { themedStyles } from '../../../theme';

/** The groups are numbered because a typing error is reported by group number. */
export function CodeGroups({ code, serverUrl }: RecoveryCredentials): ReactElement {
  const styles = useStyles();
  return (
    <>
      <View style={styles.groups}>
        {code.split('-').map((group, index) => (
          <View
            key={index}
            accessible
            role="group"
            aria-label={`Group ${index + 1}: ${[...group].join(' ')}`}
            style={styles.group}
          >
            <Text variant="caption" tone="muted">
              {index + 1}
            </Text>
            <Text variant="heading">{group}</Text>
          </View>
        ))}
      </View>
      <Text variant="caption" tone="muted" centered>
        Server: {serverLabel(serverUrl)}
      </Text>
    </>
  );
}

const useStyles = themedStyles(({ colors, radii, spacing }) => ({
  groups: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
  group: {
    minWidth: '31%',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.small,
    backgroundColor: colors.page,
  },
}));
