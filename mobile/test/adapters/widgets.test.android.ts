import { File, Paths } from 'expo-file-system';
import { AppRegistry, NativeModules } from 'react-native';
import { createWidgets } from '../../adapters/widgets';
import { registerAndroidWidgetTasks } from '../../adapters/widgets/androidTasks';
import { switchLightFromWidget } from '../../src/services/widgets/lights';
import { createTestSnapshot } from '../widgetSnapshot';

// The library's JavaScript runs unmocked, so these tests see the view tree that its native module would receive.
jest.mock('react-native-android-widget', () => {
  jest.requireActual('react-native').NativeModules.AndroidWidget = {
    drawWidgetById: jest.fn(),
    getWidgetInfo: async (widgetName) => [{ widgetName, widgetId: 1, width: 338, height: 158 }],
  };
  return jest.requireActual('react-native-android-widget');
});
jest.mock('../../src/services/widgets/lights');

const { drawWidgetById } = NativeModules.AndroidWidget;
const clock = { now: jest.fn() };
const ports = { clock, widgets: createWidgets(clock) };
const tasks = new Map();

const listProps = (view) => [view.props, ...view.children.flatMap(listProps)];
const getDrawnProps = (widgetName, scheme = 'light') =>
  listProps(drawWidgetById.mock.calls.findLast(([, name]) => name === widgetName)[0][scheme]);
const getDrawnTexts = (widgetName) =>
  getDrawnProps(widgetName).flatMap(({ text, fontFamily }) => (text && fontFamily !== 'Feather' ? text : []));
const runWidgetTask = (data) => tasks.get('RNWidgetBackgroundTask')({ widgetId: 1, width: 338, height: 158, ...data });

beforeAll(() => {
  jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation((name, getTask) => tasks.set(name, getTask()));
  registerAndroidWidgetTasks(ports);
});

beforeEach(async () => {
  clock.now.mockReturnValue(0);
  await ports.widgets.clear();
  jest.clearAllMocks();
  await ports.widgets.publishSnapshot(createTestSnapshot());
});

test('the snapshot is written to the path that the tile reads', () => {
  const json = new File(Paths.document, 'widgets/widget-snapshot.json').textSync();

  expect(JSON.parse(json)).toEqual(createTestSnapshot());
});

test.each([
  ['ShoppingWidget', ['Shopping', '3', 'Milk', '2 l', 'Eggs', 'Rice']],
  ['TasksWidget', ['My tasks', 'Bins', 'Overdue']],
  ['CountdownWidget', ['Countdown', '2 days', 'Lisbon']],
  ['BudgetWidget', ['Budget', '−€5.00', 'left in March', 'of €10.00']],
  ['SmartHomeWidget', ['Smart home', 'Hall', 'Off']],
])('publishing draws %s', (widgetName, expected) => {
  expect(getDrawnTexts(widgetName)).toEqual(expected);
});

test.each([
  ['light', '#35231A'],
  ['dark', '#F6EDE3'],
])('the %s version uses its own text colour', (scheme, color) => {
  expect(getDrawnProps('ShoppingWidget', scheme)).toContainEqual(expect.objectContaining({ text: 'Milk', color }));
});

test('unchanged content is not redrawn', async () => {
  drawWidgetById.mockClear();

  await ports.widgets.publishSnapshot(createTestSnapshot());

  expect(drawWidgetById).not.toHaveBeenCalled();
});

test('clearing redraws the widgets without data', async () => {
  await ports.widgets.clear();

  expect(getDrawnTexts('BudgetWidget')).toEqual(['Budget', 'Open the app to update']);
});

test('a periodic update draws the entry for the current time', async () => {
  clock.now.mockReturnValue(1000);

  await runWidgetTask({ widgetAction: 'WIDGET_UPDATE', widgetName: 'CountdownWidget' });

  expect(getDrawnTexts('CountdownWidget')).toEqual(['Countdown', 'Second entry']);
});

test('a resized widget draws only the rows that fit', async () => {
  await runWidgetTask({ widgetAction: 'WIDGET_RESIZED', widgetName: 'ShoppingWidget', width: 110, height: 90 });

  expect(getDrawnTexts('ShoppingWidget')).toEqual(['Shopping', '3', 'Milk']);
});

test('a click on a light that is off switches it on', async () => {
  const { clickAction, clickActionData } = getDrawnProps('SmartHomeWidget').find(
    ({ accessibilityLabel }) => accessibilityLabel === 'Hall, Off',
  );

  await runWidgetTask({ widgetAction: 'WIDGET_CLICK', clickAction, clickActionData: JSON.stringify(clickActionData) });

  expect(switchLightFromWidget).toHaveBeenCalledWith(ports, 'light.hall', true);
});
