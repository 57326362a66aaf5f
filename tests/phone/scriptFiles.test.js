import { installFileSystem } from './support/fileSystem';

const disk = installFileSystem();
const { openScripts } = require('../../src/redux/openScripts');
const { scriptChanged, scriptCreated, scriptDeleted, scripts } = require('../../src/redux/scripts');
const { createStore } = require('../../src/redux/store');
const { dataFolder } = require('../../src/services/platform/scriptFolders');
const { openDataFiles } = require('../../src/services/scripting/files/dataFiles');

async function launch() {
  disk.changesLeft = Infinity;
  const store = createStore();
  const flush = await openScripts(store);
  return { ...store, flush, saved: () => scripts.selectAll(store.getState()) };
}

beforeEach(() => {
  jest.useFakeTimers();
  disk.files.clear();
});

test('a script with any name is there at the next launch, until it is deleted', async () => {
  const changes = { name: '../../é: ✈️/\0*', source: 'print("3°")' };
  const first = await launch();
  const id = first.dispatch(scriptCreated());
  first.dispatch(scriptChanged(id, changes));
  await first.flush();
  expect([...disk.files.keys()]).toEqual([`/Documents/Scripts/.saved/scripts+${id}`]);

  const second = await launch();
  expect(second.saved()).toMatchObject([changes]);
  second.dispatch(scriptDeleted(id));
  await second.flush();
  expect((await launch()).saved()).toEqual([]);
});

test.each([
  [0, 'old'],
  [1, 'old'],
  [2, 'new'],
  [3, 'new'],
])(
  'a save that is cut off after %i of its four steps leaves the %s script',
  async (steps, source) => {
    const app = await launch();
    const id = app.dispatch(scriptCreated({ name: 'Mine', source: 'old' }));
    await app.flush();
    disk.changesLeft = steps;
    app.dispatch(scriptChanged(id, { source: 'new' }));
    await app.flush();
    expect(app.getState().notices).toEqual([expect.stringContaining('could not be saved')]);

    expect((await launch()).saved()).toMatchObject([{ source }]);
    expect(disk.files.size).toBe(1);
  },
);

test('what a script writes is there, byte for byte, at the next launch', async () => {
  disk.changesLeft = Infinity;
  const onSaveFailed = jest.fn();
  const files = await openDataFiles(dataFolder, onSaveFailed);
  const name = files.open('log.bin', 'w', true);
  files.write(name, 0, '\0\xff');
  await files.flush();
  files.write(name, 2, '\x80');
  await files.flush();

  expect((await openDataFiles(dataFolder, onSaveFailed)).read(name)).toBe('\0\xff\x80');
  expect(onSaveFailed).not.toHaveBeenCalled();
});
