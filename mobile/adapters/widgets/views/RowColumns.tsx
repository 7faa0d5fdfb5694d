import type { ReactElement } from 'react';
import { FlexWidget } from 'react-native-android-widget';
import type { WidgetRow } from '../../../src/services/widgets/snapshot';
import type { Layout } from './layout';
import { Glyph, Label } from './primitives';

const ROW_HEIGHT = 24;

interface RowColumnsProps {
  rows: readonly WidgetRow[];
  columnCount: number;
  layout: Layout;
}

/** Shows the rows that fit, filling one column before the next. The header's badge gives the total. */
export function RowColumns({ rows, columnCount, layout }: RowColumnsProps): ReactElement {
  const rowsPerColumn = Math.max(1, Math.floor(layout.bodyHeight / (ROW_HEIGHT * layout.fontScale)));
  const columns = Array.from({ length: columnCount }, (_, index) =>
    rows.slice(index * rowsPerColumn, (index + 1) * rowsPerColumn),
  ).filter((column) => column.length > 0);

  return (
    <FlexWidget style={{ width: 'match_parent', flexDirection: 'row', flexGap: 14 }}>
      {columns.map((column, columnIndex) => (
        <FlexWidget key={columnIndex} style={{ flex: 1, width: 0 }}>
          {column.map((row, rowIndex) => (
            <RowLine key={rowIndex} row={row} layout={layout} />
          ))}
        </FlexWidget>
      ))}
    </FlexWidget>
  );
}

function RowLine({ row: { text, detail, isWarning }, layout }: { row: WidgetRow; layout: Layout }): ReactElement {
  const height = Math.floor(ROW_HEIGHT * layout.fontScale);
  return (
    <FlexWidget style={{ width: 'match_parent', height, flexDirection: 'row', alignItems: 'center', flexGap: 6 }}>
      <FlexWidget style={{ width: 15, alignItems: 'center' }}>
        {isWarning ? (
          <Glyph layout={layout} name="alert-circle" size={14} tone="danger" />
        ) : (
          <FlexWidget style={{ width: 6, height: 6, borderRadius: 3, backgroundColor: layout.colors.outline }} />
        )}
      </FlexWidget>
      <FlexWidget style={{ flex: 1, width: 0 }}>
        <Label layout={layout} text={text} size={14} />
      </FlexWidget>
      {detail && layout.isMedium && (
        <Label layout={layout} text={detail} size={12} tone={isWarning ? 'danger' : 'muted'} />
      )}
    </FlexWidget>
  );
}
