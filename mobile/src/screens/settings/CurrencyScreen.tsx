import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { ItemList } from '../../components/ItemList';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { Text } from '../../components/Text';
import { usePorts } from '../../context/PortsContext';
import { useHousehold } from '../../hooks/useHousehold';
import { useRecords } from '../../hooks/useRecords';
import { useNavigate } from '../../navigation/useNavigate';
import { themedStyles } from '../../theme';
import { findCurrencies, type Currency } from './currencies';
import { updateHousehold } from './edits';

const codeOf = ({ code }: Currency): string => code;

export function CurrencyScreen(): ReactElement {
  const styles = useStyles();
  const records = useRecords();
  const { back } = useNavigate();
  const current = useHousehold().currency;
  const local = usePorts().region.currency;
  const [query, setQuery] = useState('');
  const currencies = useMemo(() => findCurrencies(query, [current, local]), [query, current, local]);

  function choose(currency: string): void {
    updateHousehold(records, { currency });
    back();
  }

  return (
    <Screen title="Currency" scroll={false}>
      <View style={styles.search}>
        <SearchField label="Search currency or country" value={query} onChange={setQuery} />
        <Text variant="caption" tone="muted">
          Amounts are shown in this currency, not converted.
        </Text>
      </View>
      {/* A new search starts at the top. */}
      <ItemList
        key={query}
        items={currencies}
        keyOf={codeOf}
        renderItem={({ code, name }) => (
          <Row
            title={name}
            value={code}
            strong={code === current}
            aria-label={code === current ? `${name} ${code}, selected` : undefined}
            trailing={code === current && <Icon name="check" tone="accent" />}
            onPress={() => choose(code)}
          />
        )}
        empty={<EmptyState icon="search" message="No currency matches. Try its country or its three-letter code." />}
      />
    </Screen>
  );
}

const useStyles = themedStyles(({ spacing }) => ({
  search: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingTop: spacing.xs, paddingBottom: spacing.md },
}));
