import type {
  BackupInbox,
  IncomingFile,
} from '../../src/shared/application/ports/BackupInbox';
import { callWorker } from './callWorker';

const SQLITE_HEADER = 'SQLite format 3';

function toIncoming(file: File): IncomingFile {
  return {
    size: file.size,
    async copyTo(path) {
      // The pool cannot hold any other kind of file. The app finds no database, as it would have.
      if (
        (await file.slice(0, SQLITE_HEADER.length).text()) === SQLITE_HEADER
      ) {
        await callWorker('write', path, file);
      }
      return file.size;
    },
  };
}

/** A file chooser stands in for opening a backup from another app. */
export function browserInbox(): BackupInbox {
  const chooser = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: '.levelpeg',
  });
  return {
    choose: () => chooser.click(),

    subscribe(listener) {
      chooser.onchange = () => {
        const [file] = chooser.files ?? [];
        // Or choosing the same file again would not count as a change.
        chooser.value = '';
        return file && listener(toIncoming(file));
      };
      return () => {
        chooser.onchange = null;
      };
    },
  };
}
