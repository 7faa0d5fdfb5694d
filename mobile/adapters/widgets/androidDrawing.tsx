import { PixelRatio } from 'react-native';
import { requestWidgetUpdate, type WidgetInfo, type WidgetRepresentation } from 'react-native-android-widget';
import { WIDGET_CATALOG } from '../../src/services/widgets/catalog';
import { selectContent } from '../../src/services/widgets/content';
import {
  WIDGET_KINDS,
  type WidgetContent,
  type WidgetKind,
  type WidgetSnapshot,
} from '../../src/services/widgets/snapshot';
import { createLayout } from './views/layout';
import { WidgetCard } from './views/WidgetCard';

/** The serialised content that every placed widget of a kind is known to show. */
const drawnContents = new Map<WidgetKind, string>();

/** Redraws only the kinds whose content has changed, because each widget is rendered to two PNG files. */
export async function redrawAndroidWidgets(snapshot: WidgetSnapshot | null, now: number): Promise<void> {
  await Promise.all(WIDGET_KINDS.map((kind) => redrawKind(kind, selectContent(snapshot, kind, now))));
}

/** Renders one widget at the system's request. */
export function renderRequestedWidget(
  kind: WidgetKind,
  content: WidgetContent,
  size: WidgetInfo,
): WidgetRepresentation {
  drawnContents.delete(kind);
  return renderBothSchemes(kind, content, size);
}

async function redrawKind(kind: WidgetKind, content: WidgetContent): Promise<void> {
  const serializedContent = JSON.stringify(content);
  if (drawnContents.get(kind) === serializedContent) return;
  drawnContents.set(kind, serializedContent);
  try {
    await requestWidgetUpdate({
      widgetName: WIDGET_CATALOG[kind].androidClassName,
      renderWidget: (size) => renderBothSchemes(kind, content, size),
    });
  } catch (error) {
    drawnContents.delete(kind);
    throw error;
  }
}

function renderBothSchemes(kind: WidgetKind, content: WidgetContent, size: WidgetInfo): WidgetRepresentation {
  const fontScale = PixelRatio.getFontScale();
  return {
    light: <WidgetCard kind={kind} content={content} layout={createLayout(size, 'light', fontScale)} />,
    dark: <WidgetCard kind={kind} content={content} layout={createLayout(size, 'dark', fontScale)} />,
  };
}
