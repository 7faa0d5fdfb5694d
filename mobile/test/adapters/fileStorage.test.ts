import { Directory, File, Paths } from 'expo-file-system';
import { openFileStorage } from '../../adapters/fileStorage';

const bytes = Uint8Array.of(1, 2, 3);
const everyFile = (folder) => folder.list().flatMap((entry) => (entry instanceof File ? entry.name : everyFile(entry)));

afterEach(async () => {
  jest.restoreAllMocks();
  await openFileStorage().removeAll();
});

test('written and copied files are found by id after a new launch', async () => {
  const picked = new File(Paths.cache, 'picked.pdf');
  picked.write(Uint8Array.of(7));
  const before = openFileStorage();
  await Promise.all([before.write('one', bytes), before.copyIn('two', picked.uri)]);

  const files = openFileStorage();
  expect((await files.ids()).sort()).toEqual(['one', 'two']);
  expect([...(await files.read('one'))]).toEqual([1, 2, 3]);
  expect([...(await new File(await files.uriOf('two')).bytes())]).toEqual([7]);
});

test('files open after the app container has moved, as in an iOS update', async () => {
  await openFileStorage().write('one', bytes);
  const movedDirectory = new Directory('file:///mock/new-container/');
  new Directory(movedDirectory, 'files').create({ intermediates: true });
  await new File(Paths.document, 'files', 'one').move(new File(movedDirectory, 'files', 'one'));
  jest.spyOn(Paths, 'document', 'get').mockReturnValue(movedDirectory);

  const uri = await openFileStorage().uriOf('one');
  expect(uri).toBe('file:///mock/new-container/files/one');
  expect([...(await new File(uri).bytes())]).toEqual([1, 2, 3]);
});

test('a write that the disk cuts short leaves nothing', async () => {
  const write = File.prototype.write;
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(function (content) {
    write.call(this, content.slice(0, 1));
  });

  await expect(openFileStorage().write('one', bytes)).rejects.toThrow('not enough room');
  expect(everyFile(Paths.document)).toEqual([]);
});

test('a copy that a kill cuts short is no file, and is swept away later', async () => {
  jest.spyOn(File.prototype, 'copy').mockImplementationOnce((draft) => new Promise(() => draft.write('half')));
  void openFileStorage().copyIn('one', 'file:///picked.pdf');

  const files = openFileStorage();
  expect(await files.ids()).toEqual([]);
  await files.write('two', bytes);
  expect(everyFile(Paths.document)).toEqual(['two']);
});

test('a file can be written twice and removed twice', async () => {
  const files = openFileStorage();
  await files.write('one', bytes);
  await files.write('one', bytes);
  await files.remove('one');
  await files.remove('one');

  await expect(files.read('one')).rejects.toThrow();
});

test.each(['../one', 'a/b', ''])('%j is refused as an id', async (id) => {
  await expect(openFileStorage().write(id, bytes)).rejects.toThrow('fileId must match');
  await expect(openFileStorage().remove(id)).rejects.toThrow('fileId must match');
});

test("a wipe also takes the pickers' copies", async () => {
  const shrunk = new Directory(Paths.cache, 'ImageManipulator');
  shrunk.create();
  new File(shrunk, 'receipt.jpg').write(bytes);
  const files = openFileStorage();
  await files.write('one', bytes);
  await files.removeAll();

  expect(await files.ids()).toEqual([]);
  expect(shrunk.exists).toBe(false);
});
