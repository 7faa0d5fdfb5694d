import type { ReactElement } from 'react';
import { FlexWidget } from 'react-native-android-widget';
import { WIDGET_CATALOG } from '../../../src/services/widgets/catalog';
import type { WidgetContent, WidgetKind } from '../../../src/services/widgets/snapshot';
import { createLinkAction } from '../clickActions';
import { DeviceGrid } from './DeviceGrid';
import { Figure } from './Figure';
import { HEADER_HEIGHT, PADDING, type Layout } from './layout';
import { Glyph, Label } from './primitives';
import { RowColumns } from './RowColumns';

const CENTERED = { alignItems: 'center', justifyContent: 'center' } as const;

interface WidgetCardProps {
  kind: WidgetKind;
  content: WidgetContent;
  layout: Layout;
}

/** An Android widget. The library calls these components as plain functions: no hooks, fragments or null results. */
export function WidgetCard({ kind, content, layout }: WidgetCardProps): ReactElement {
  const { card, tint } = layout.colors;
  return (
    <FlexWidget
      {...createLinkAction(content.link)}
      accessibilityLabel={describeContent(content)}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        borderRadius: 22,
        backgroundGradient: { from: content.figure ? tint : card, to: card, orientation: 'TL_BR' },
      }}
    >
      <Header kind={kind} content={content} layout={layout} />
      <FlexWidget style={{ width: layout.bodyWidth, height: layout.bodyHeight, marginHorizontal: PADDING }}>
        <Body kind={kind} content={content} layout={layout} />
      </FlexWidget>
    </FlexWidget>
  );
}

function Header({ kind, content: { title, badge, action }, layout }: WidgetCardProps): ReactElement {
  const { accent } = layout.colors;
  return (
    <FlexWidget style={{ width: 'match_parent', height: HEADER_HEIGHT, flexDirection: 'row', alignItems: 'center' }}>
      <FlexWidget
        style={{ flex: 1, width: 0, flexDirection: 'row', alignItems: 'center', flexGap: 6, paddingLeft: PADDING }}
      >
        <Glyph layout={layout} name={WIDGET_CATALOG[kind].icon} size={15} />
        <Label layout={layout} text={title} size={14} tone="accent" isBold />
        {badge && <Label layout={layout} text={badge} size={14} tone="muted" isBold />}
      </FlexWidget>
      {action && layout.isMedium && (
        <FlexWidget
          {...createLinkAction(action.link)}
          accessibilityLabel={action.label}
          style={{ width: 54, height: HEADER_HEIGHT, borderRadius: 22, ...CENTERED }}
        >
          <FlexWidget style={{ width: 26, height: 26, borderRadius: 13, backgroundColor: accent, ...CENTERED }}>
            <Glyph layout={layout} name="plus" size={16} tone="onAccent" />
          </FlexWidget>
        </FlexWidget>
      )}
    </FlexWidget>
  );
}

function Body({ content: { message, figure, rows, columnCount, devices }, layout }: WidgetCardProps): ReactElement {
  if (figure) return <Figure figure={figure} layout={layout} />;
  if (devices.length > 0) return <DeviceGrid devices={devices} layout={layout} />;
  if (message === null)
    return <RowColumns rows={rows} columnCount={layout.isMedium ? columnCount : 1} layout={layout} />;
  return (
    <FlexWidget style={{ width: 'match_parent', height: 'match_parent', justifyContent: 'flex-end' }}>
      <Label layout={layout} text={message} size={15} tone="muted" maxLines={3} />
    </FlexWidget>
  );
}

// The widget is drawn as a bitmap, so a screen reader has only this text.
function describeContent({ title, badge, message, figure, rows }: WidgetContent): string {
  const figureParts = figure ? [`${figure.value} ${figure.unit ?? ''}`.trim(), figure.label, figure.caption] : [];
  const rowParts = rows.flatMap(({ text, detail }) => [text, detail]);
  return [title, badge, message, ...figureParts, ...rowParts].filter(Boolean).join(', ');
}
