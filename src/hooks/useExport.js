import { useServices } from '../context/ServicesContext';
import { MAX_FILE_BYTES, writeBackup } from '../rules/backup/file';
import { toTimestamp } from '../utils/dates';
import useSingleFlight from './useSingleFlight';
import useWrite from './useWrite';

const failure = (message) => ({ title: "Couldn't export", message });

const TOO_LARGE = {
  title: 'This export is too large to import',
  message: 'It holds everything, but is over the size limit. Keep your data on this phone too.',
};

/** Returns the action that writes the export file and hands it to the share sheet. */
export default function useExport({ run, onProblem }) {
  const { repository, files, clock } = useServices();
  const write = useWrite();

  const noteExport = (timestamp) => write(({ settings }) => settings.setLastExportAt(timestamp));

  async function writeFile(exportedAt) {
    const { name, text } = writeBackup(repository.everything.read(), exportedAt);
    await files.clearExports();
    return files.writeExport(name, text);
  }

  async function handOver(path, exportedAt) {
    const previous = repository.settings.lastExportAt();
    // If this write fails the file still goes out: that is when a backup matters most.
    await noteExport(exportedAt);
    // Not awaited, because a share may never settle.
    files.share(path).catch(async () => {
      if (repository.settings.lastExportAt() === exportedAt) await noteExport(previous);
      onProblem(failure("The share sheet didn't take the file. Try again."));
    });
  }

  return useSingleFlight(async () => {
    const exportedAt = toTimestamp(clock.now().wall);
    onProblem(null);
    try {
      const { path, size } = await run('Writing the file…', () => writeFile(exportedAt));
      if (size > MAX_FILE_BYTES) onProblem(TOO_LARGE);
      await handOver(path, exportedAt);
    } catch {
      onProblem(failure("The file couldn't be written. Free some space and try again."));
    }
  });
}
