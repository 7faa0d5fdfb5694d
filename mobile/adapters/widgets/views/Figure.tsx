import type { ReactElement } from 'react';
import { FlexWidget } from 'react-native-android-widget';
import type { WidgetFigure } from '../../../src/services/widgets/snapshot';
import type { Layout } from './layout';
import { Label, LINE_HEIGHT_RATIO } from './primitives';

const MAX_VALUE_SIZE = 44;
const MIN_VALUE_SIZE = 10;
const LABEL_SIZE = 14;
const CAPTION_SIZE = 12;
const BAR_HEIGHT = 6;
/** The width of a bold digit as a multiple of the font size. */
const DIGIT_WIDTH_RATIO = 0.6;

interface FigureProps {
  figure: WidgetFigure;
  layout: Layout;
}

export function Figure({ figure, layout }: FigureProps): ReactElement {
  const { value, unit, label, caption, progress, isWarning } = figure;
  const text = unit ? `${value} ${unit}` : value;
  const size = calculateValueSize(text, { figure, layout });
  const bar = { height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2 };

  return (
    <FlexWidget style={{ width: 'match_parent', height: 'match_parent', justifyContent: 'flex-end' }}>
      <Label layout={layout} text={text} size={size} tone={isWarning ? 'danger' : 'text'} isBold />
      <Label layout={layout} text={label} size={LABEL_SIZE} isBold />
      {caption && <Label layout={layout} text={caption} size={CAPTION_SIZE} tone="muted" />}
      {progress !== null && (
        <FlexWidget
          style={{ ...bar, width: 'match_parent', marginTop: BAR_HEIGHT, backgroundColor: layout.colors.line }}
        >
          <FlexWidget
            style={{ ...bar, width: Math.round(progress * layout.bodyWidth), backgroundColor: layout.colors.done }}
          />
        </FlexWidget>
      )}
    </FlexWidget>
  );
}

/** The largest font size at which `text` fits, since a truncated amount would read as a different one. */
function calculateValueSize(text: string, { figure, layout }: FigureProps): number {
  const { bodyWidth, bodyHeight, fontScale } = layout;
  const textHeight = (bodyHeight - (figure.progress === null ? 0 : 2 * BAR_HEIGHT)) / fontScale;
  const sizeByHeight = textHeight / LINE_HEIGHT_RATIO - LABEL_SIZE - CAPTION_SIZE;
  const sizeByWidth = bodyWidth / fontScale / (text.length * DIGIT_WIDTH_RATIO);
  return Math.max(MIN_VALUE_SIZE, Math.floor(Math.min(MAX_VALUE_SIZE, sizeByHeight, sizeByWidth)));
}
