import type { Ports } from '../ports';
import { getSmartHomeStore, switchLight, type SmartHomePorts, type SwitchLightResult } from '../smartHome/exports';
import type { LightReport, LightStatus, WidgetDevice, WidgetSnapshot } from './snapshot';

const FAILURE_STATUSES: Record<Exclude<SwitchLightResult, 'applied'>, LightStatus> = {
  ipBanned: 'ipBanned',
  notApplied: 'notApplied',
  notConfirmed: 'unreachable',
  notConnected: 'unreachable',
  notFavourite: 'notApplied',
  tokenRejected: 'tokenRejected',
  unexpectedResponse: 'notApplied',
  unreachable: 'unreachable',
};

/**
 * Handles a tap on an Android widget or tile: shows `isOn` at once, sends the command, and rolls back on failure.
 * It patches the stored snapshot, so a headless task does not have to load the household's records.
 */
export async function switchLightFromWidget(
  ports: SmartHomePorts & Pick<Ports, 'widgets'>,
  entityId: string,
  isOn: boolean,
): Promise<void> {
  async function publishReport(report: LightReport): Promise<void> {
    const snapshot = ports.widgets.readSnapshot();
    if (snapshot) await ports.widgets.publishSnapshot(applyLightReport(snapshot, entityId, report));
  }

  await publishReport({ isOn, status: isOn ? 'on' : 'off' });
  let result: SwitchLightResult = 'notApplied';
  try {
    result = await switchLight(ports, entityId, isOn);
  } finally {
    if (result !== 'applied') await publishReport({ isOn: !isOn, status: FAILURE_STATUSES[result] });
  }
}

/** Copies the states that the iOS extension has read back into the favourites' last known states. */
export async function importLightReports(ports: Pick<Ports, 'keychain' | 'storage' | 'widgets'>): Promise<void> {
  const store = getSmartHomeStore(ports);
  const favourites = (await store.load())?.favourites ?? [];
  const reports = ports.widgets.takeLightReports();
  if (Object.keys(reports).length === 0) return;

  await store.updateFavouriteStates(
    favourites.map((favourite) => {
      const report = reports[favourite.id];
      const hasChanged = report !== undefined && report.isOn !== (favourite.state === 'on');
      return hasChanged ? { ...favourite, state: report.isOn ? 'on' : 'off', brightness: null } : favourite;
    }),
  );
}

function applyLightReport(snapshot: WidgetSnapshot, entityId: string, { isOn, status }: LightReport): WidgetSnapshot {
  const updateDevice = (device: WidgetDevice): WidgetDevice =>
    device.entityId === entityId ? { ...device, isOn, statusLabel: snapshot.lightStatusLabels[status] } : device;
  const smartHome = snapshot.timelines.smartHome.map(({ startsAt, content }) => ({
    startsAt,
    content: { ...content, devices: content.devices.map(updateDevice) },
  }));

  return {
    ...snapshot,
    timelines: { ...snapshot.timelines, smartHome },
    favouriteLight: snapshot.favouriteLight && updateDevice(snapshot.favouriteLight),
  };
}
