import type { ClickAction } from '@twofold/mobile/adapters/widgets/clickActions';
import { Children, isValidElement, type CSSProperties, type MouseEvent, type ReactNode } from 'react';
import {
  FlexWidget,
  SvgWidget,
  TextWidget,
  type FlexWidgetStyle,
  type SvgWidgetProps,
  type TextWidgetProps,
} from 'react-native-android-widget';

interface AndroidViewProps {
  children: ReactNode;
  onClick: (action: ClickAction) => void;
}

type FlexProps = { style?: FlexWidgetStyle; accessibilityLabel?: string; children?: ReactNode } & (
  ClickAction | { clickAction?: undefined }
);

/** Draws the elements of an Android widget as HTML, so the preview shows the layout that ships. */
export function AndroidView({ children, onClick }: AndroidViewProps): ReactNode {
  return Children.map(children, (element) => {
    if (!isValidElement(element)) return null;
    if (element.type === TextWidget) return renderText(element.props as TextWidgetProps);
    if (element.type === SvgWidget) return renderSvg(element.props as SvgWidgetProps);
    if (element.type === FlexWidget) return renderFlex(element.props as FlexProps, onClick);
    const renderComponent = element.type as (props: unknown) => ReactNode;
    return <AndroidView onClick={onClick}>{renderComponent(element.props)}</AndroidView>;
  });
}

function renderText({ text, maxLines = 1, style = {} }: TextWidgetProps): ReactNode {
  const { color, fontFamily, fontSize } = style;
  return (
    <span
      className={maxLines === 1 ? 'single-line' : 'multi-line'}
      style={{ color, fontFamily, fontSize, WebkitLineClamp: maxLines }}
    >
      {text}
    </span>
  );
}

function renderSvg({ svg, style = {} }: SvgWidgetProps): ReactNode {
  return <img alt="" src={`data:image/svg+xml,${encodeURIComponent(svg)}`} width={style.width} height={style.height} />;
}

function renderFlex(props: FlexProps, onClick: AndroidViewProps['onClick']): ReactNode {
  function handleClick(event: MouseEvent): void {
    if (!props.clickAction) return;
    event.stopPropagation();
    onClick(props);
  }

  return (
    <div
      role={props.clickAction && 'button'}
      aria-label={props.accessibilityLabel}
      style={convertFlexStyle(props.style ?? {})}
      onClick={handleClick}
    >
      <AndroidView onClick={onClick}>{props.children}</AndroidView>
    </div>
  );
}

/** Approximates a LinearLayout, whose children keep their own size unless they have a weight. */
function convertFlexStyle(style: FlexWidgetStyle): CSSProperties {
  const { width, height, backgroundGradient: gradient, marginHorizontal, paddingHorizontal } = style;
  return {
    display: 'flex',
    boxSizing: 'border-box',
    overflow: 'hidden',
    flex: `${style.flex ?? 0} 0 auto`,
    flexDirection: style.flexDirection ?? 'column',
    alignItems: style.alignItems ?? 'flex-start',
    justifyContent: style.justifyContent,
    gap: style.flexGap,
    width: width === 'match_parent' ? '100%' : width,
    height: height === 'match_parent' ? '100%' : height,
    marginTop: style.marginTop,
    marginInline: marginHorizontal,
    paddingLeft: style.paddingLeft ?? paddingHorizontal,
    paddingRight: paddingHorizontal,
    borderRadius: style.borderRadius,
    background: gradient ? `linear-gradient(to bottom right, ${gradient.from}, ${gradient.to})` : style.backgroundColor,
  };
}
