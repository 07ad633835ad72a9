/** The files service over a map of path to string. `toPick` is the path that the user chooses. */
export function createFakeFiles() {
  const disk = new Map();
  const files = {
    disk,
    shared: [],
    toPick: null,

    async clearExports() {
      [...disk.keys()]
        .filter((path) => path.startsWith('cache/'))
        .forEach((path) => disk.delete(path));
    },
    async writeExport(name, text) {
      disk.set(`cache/${name}`, text);
      return { path: `cache/${name}`, size: Buffer.byteLength(text) };
    },
    async share(path) {
      files.shared.push({ path, text: disk.get(path) });
    },
    pick: async () => files.toPick,
    async read(path, checkSize) {
      checkSize(Buffer.byteLength(disk.get(path)));
      return disk.get(path);
    },

    /** Puts a file where the user will pick it next. */
    offer(text) {
      files.toPick = 'downloads/backup.json';
      disk.set(files.toPick, text);
    },
  };
  return files;
}
