import { createContent } from '../src/services/widgets/content';
import { LIGHT_STATUS_LABELS } from '../src/services/widgets/devices';

const createRow = (text, detail = null, isWarning = false) => ({ text, detail, isWarning });

const light = {
  entityId: 'light.hall',
  domain: 'light',
  name: 'Hall',
  statusLabel: 'Off',
  isOn: false,
  isSwitchable: true,
};
const bodies = {
  shopping: { badge: '3', rows: [createRow('Milk', '2 l'), createRow('Eggs'), createRow('Rice')], columnCount: 2 },
  tasks: { rows: [createRow('Bins', 'Overdue', true)] },
  countdown: { figure: { value: '2', unit: 'days', label: 'Lisbon', caption: null, progress: null, isWarning: false } },
  budget: {
    figure: { value: '−€5.00', unit: null, label: 'left in March', caption: 'of €10.00', progress: 0, isWarning: true },
  },
  smartHome: { devices: [light] },
};

/** Each timeline has content from time 0 and a message from time 1000. */
export function createTestSnapshot() {
  const timelines = Object.entries(bodies).map(([kind, body]) => [
    kind,
    [
      { startsAt: 0, content: createContent(kind, body) },
      { startsAt: 1000, content: createContent(kind, { message: 'Second entry' }) },
    ],
  ]);
  return {
    updatedAt: 0,
    timelines: Object.fromEntries(timelines),
    favouriteLight: light,
    lightStatusLabels: LIGHT_STATUS_LABELS,
  };
}
