import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ItemList } from '../../../components/ItemList';
import { Row } from '../../../components/Row';
import { SearchField } from '../../../components/SearchField';
import { Sheet } from '../../../components/Sheet';
import { usePorts } from '../../../context/PortsContext';
import { themedStyles } from '../../../theme';
import { getFormatLabel } from '../rules/barcodeFormats';
import { findProgramme, searchProgrammes } from '../rules/programmes';
import { CardGradient } from './CardGradient';

interface ProgrammeSheetProps {
  onSelect: (name: string) => void;
  onClose: () => void;
}

export function ProgrammeSheet({ onSelect, onClose }: ProgrammeSheetProps): ReactElement {
  const styles = useStyles();
  const { region } = usePorts();
  const [query, setQuery] = useState('');
  const typedName = query.trim();
  const isCustomName = typedName !== '' && !findProgramme(typedName);

  return (
    <Sheet title="Programme" scroll={false} onClose={onClose}>
      <View style={styles.search}>
        <SearchField label="Search, or type any name" value={query} onChange={setQuery} />
      </View>
      <ItemList
        sections={searchProgrammes(query, region.country)}
        counted={false}
        keyOf={({ name }) => name}
        header={
          isCustomName ? <Row icon="plus" title={`Use “${typedName}”`} onPress={() => onSelect(typedName)} /> : null
        }
        renderItem={({ name, color, format }) => (
          <Row
            aria-label={name}
            title={name}
            value={getFormatLabel(format)}
            leading={<CardGradient color={color} style={styles.swatch} />}
            onPress={() => onSelect(name)}
          />
        )}
      />
    </Sheet>
  );
}

const useStyles = themedStyles(({ sizes, spacing }) => ({
  search: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  swatch: { width: 40, height: sizes.mark, borderRadius: 6 },
}));
