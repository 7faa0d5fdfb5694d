import { ExtensionStorage } from '@bacons/apple-targets';
import { Directory, File, Paths } from 'expo-file-system';
import { clock } from '../../adapters/clock';
import { createWidgets } from '../../adapters/widgets';
import { createTestSnapshot } from '../widgetSnapshot';

jest.mock('@bacons/apple-targets', () => ({
  ExtensionStorage: { reloadWidget: jest.fn(), reloadControls: jest.fn() },
}));

const container = new Directory('file:///mock/app-group/');
const directory = new Directory(container, 'Library/Caches/widgets');
const widgets = createWidgets(clock);

beforeEach(async () => {
  jest.clearAllMocks();
  jest.spyOn(Paths, 'appleSharedContainers', 'get').mockReturnValue({ 'group.app.twofold': container });
  await widgets.publishSnapshot(createTestSnapshot());
});

test("the snapshot is written to the app group's cache directory, which is not backed up", () => {
  expect(directory.list().map(({ name }) => name)).toEqual(['widget-snapshot.json']);
});

test('a published snapshot is read back', () => {
  expect(widgets.readSnapshot()).toEqual(createTestSnapshot());
});

test('publishing reloads the widgets and the controls', () => {
  expect(ExtensionStorage.reloadWidget).toHaveBeenCalledTimes(1);
  expect(ExtensionStorage.reloadControls).toHaveBeenCalledTimes(1);
});

test.each(['{"updatedAt":', '{"days":[]}'])('the invalid snapshot %s reads as null', (json) => {
  new File(directory, 'widget-snapshot.json').write(json);

  expect(widgets.readSnapshot()).toBeNull();
});

test('light reports are returned once', () => {
  const reports = { 'light.hall': { isOn: true, status: 'on' } };
  new File(directory, 'light-reports.json').write(JSON.stringify(reports));

  expect([widgets.takeLightReports(), widgets.takeLightReports()]).toEqual([reports, {}]);
});

test('clearing deletes both files', async () => {
  new File(directory, 'light-reports.json').write('{}');

  await widgets.clear();

  expect(directory.list()).toEqual([]);
});
