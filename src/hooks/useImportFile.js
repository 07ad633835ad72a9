import { useServices } from '../context/ServicesContext';
import { checkFileSize, readBackup } from '../rules/backup/file';
import Refusal from '../rules/Refusal';
import useSingleFlight from './useSingleFlight';

const READ_FAILED = "The file couldn't be read. Save a copy on this phone and choose that.";

/** Returns the action that has the user choose a file, and passes it on if all of it is sound. */
export default function useImportFile({ run, onProblem, onChecked }) {
  const { files } = useServices();

  return useSingleFlight(async () => {
    try {
      const picked = await files.pick();
      if (!picked) return;
      onProblem(null);
      const text = await run('Reading the file…', () => files.read(picked, checkFileSize));
      onChecked(await run('Checking the file…', () => readBackup(text)));
    } catch (error) {
      const message = error instanceof Refusal ? error.message : READ_FAILED;
      onProblem({ title: "Couldn't import. Nothing was changed.", message });
    }
  });
}
