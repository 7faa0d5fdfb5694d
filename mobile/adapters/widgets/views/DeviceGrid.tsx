import type { ReactElement } from 'react';
import { FlexWidget, SvgWidget } from 'react-native-android-widget';
import { createAppLink } from '../../../src/services/links/appLinks';
import type { WidgetDevice } from '../../../src/services/widgets/snapshot';
import { DEVICE_ICON_PATHS } from '../../../src/theme/deviceIcons';
import { createLightAction, createLinkAction } from '../clickActions';
import type { Layout } from './layout';
import { Label } from './primitives';

const TILE_HEIGHT = 46;
const GAP = 8;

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
      <DeviceIcon domain={domain} color={isOn ? layout.colors.onAccent : layout.colors.accent} />
      <FlexWidget style={{ flex: 1, width: 0 }}>
        <Label layout={layout} text={name} size={13} tone={isOn ? 'onAccent' : 'text'} isBold />
        <Label layout={layout} text={statusLabel} size={11} tone={isOn ? 'onAccent' : 'muted'} />
      </FlexWidget>
    </FlexWidget>
  );
}

function DeviceIcon({ domain, color }: { domain: WidgetDevice['domain']; color: string }): ReactElement {
  const stroke = `fill="none" stroke="${color}" stroke-width="2" stroke-linecap="round" stroke-linejoin="round"`;
  const path = `<path d="${DEVICE_ICON_PATHS[domain]}" ${stroke}/>`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24">${path}</svg>`;
  return <SvgWidget svg={svg} style={{ width: 18, height: 18 }} />;
}
