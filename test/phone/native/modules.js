/**
 * Stands in for the native modules under the file, picker, share, clipboard and keep-awake
 * libraries, with the habits of their Android and iOS sources.
 */

/** Path to contents. A folder's contents are null. */
export const disk = new Map();

function contentsOf(path) {
  if (!disk.has(path)) throw new Error(`ENOENT: no such file or directory, ${path}`);
  return disk.get(path);
}

const events = { addListener() {}, removeListeners() {} };

export const nativeModules = {
  ReactNativeFs: {
    ...events,
    getConstants: () => ({ CachesDirectoryPath: '/My App/Caches', DocumentDirectoryPath: '/Docs' }),
    exists: async (path) => disk.has(path),
    mkdir: jest.fn(async (path) => { disk.set(path, null); }),
    stat: async (path) => ({ size: contentsOf(path).length }),
    readFile: jest.fn(async (path) => contentsOf(path).toString('base64')),
    async writeFile(path, base64) {
      contentsOf(path.replace(/\/[^/]*$/, ''));
      disk.set(path, Buffer.from(base64, 'base64'));
    },
    async unlink(path) {
      contentsOf(path);
      [...disk.keys()].filter((key) => key.startsWith(path)).forEach((key) => disk.delete(key));
    },
  },
  RNDocumentPicker: { pick: jest.fn(), keepLocalCopy: jest.fn() },
  RNShare: { getConstants: () => ({}), open: jest.fn() },
  RNCClipboard: { ...events, setString: jest.fn() },
  ReactNativeKCKeepAwake: { activate: jest.fn(), deactivate: jest.fn() },
};

beforeEach(() => {
  disk.clear();
  jest.clearAllMocks();
});
