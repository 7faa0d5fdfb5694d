import type { ReactElement } from 'react';
import { FlexWidget } from 'react-native-android-widget';
import { createAppLink } from '../../../src/services/links/appLinks';
import type { WidgetDevice } from '../../../src/services/widgets/snapshot';
import type { IconName } from '../../../src/theme/icons';
import { createLightAction, createLinkAction } from '../clickActions';
import type { Layout } from './layout';
import { Glyph, Label } from './primitives';

const TILE_HEIGHT = 46;
const GAP = 8;
const ICONS: Record<WidgetDevice['domain'], IconName> = { light: 'sun', cover: 'align-justify', scene: 'play' };

export function DeviceGrid({ devices, layout }: { devices: readonly WidgetDevice[]; layout: Layout }): ReactElement {
  const columnCount = layout.isMedium ? 2 : 1;
  const width = Math.floor((layout.bodyWidth - (columnCount - 1) * GAP) / columnCount);
  const maxRowCount = Math.max(1, Math.floor((layout.bodyHeight + GAP) / (TILE_HEIGHT + GAP)));
  const rowCount = Math.min(maxRowCount, Math.ceil(devices.length / columnCount));

  return (
    <FlexWidget style={{ flexGap: GAP }}>
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <FlexWidget key={rowIndex} style={{ flexDirection: 'row', flexGap: GAP }}>
          {devices.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount).map((device) => (
            <DeviceTile key={device.entityId} device={device} width={width} layout={layout} />
          ))}
        </FlexWidget>
      ))}
    </FlexWidget>
  );
}

function DeviceTile({ device, width, layout }: { device: WidgetDevice; width: number; layout: Layout }): ReactElement {
  const { entityId, domain, name, statusLabel, isOn, isSwitchable } = device;
  const action = isSwitchable
    ? createLightAction({ entityId, isOn: !isOn })
    : createLinkAction(createAppLink('smart-home'));

  return (
    <FlexWidget
      {...action}
      accessibilityLabel={`${name}, ${statusLabel}`}
      style={{
        width,
        height: TILE_HEIGHT,
        flexDirection: 'row',
        alignItems: 'center',
        flexGap: 7,
        paddingHorizontal: 8,
        borderRadius: 12,
        backgroundColor: isOn ? layout.colors.accent : layout.colors.tint,
      }}
    >
      <Glyph layout={layout} name={ICONS[domain]} size={16} tone={isOn ? 'onAccent' : 'accent'} />
      <FlexWidget style={{ flex: 1, width: 0 }}>
        <Label layout={layout} text={name} size={13} tone={isOn ? 'onAccent' : 'text'} isBold />
        <Label layout={layout} text={statusLabel} size={11} tone={isOn ? 'onAccent' : 'muted'} />
      </FlexWidget>
    </FlexWidget>
  );
}
