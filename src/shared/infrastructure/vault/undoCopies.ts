import {
  type DatabaseFiles,
  moveDatabase,
  removeDatabase,
  SAFETY_FOLDER,
} from './DatabaseFiles';

const nameOf = (number: number) => `${SAFETY_FOLDER}/undo-${number}.db`;

/**
 * The data that restores have replaced since the last write. It is a stack, so
 * that trying a second backup does not cost the user their own data.
 */
export function undoCopies(files: DatabaseFiles) {
  let count = 0;

  async function pop() {
    const name = nameOf(count);
    count -= 1;
    // This follows a commit, which it must not make look like a failure.
    await removeDatabase(files, name).catch(() => undefined);
  }

  return {
    newest: () => (count > 0 ? nameOf(count) : null),
    pop,

    async load() {
      count = 0;
      while (await files.exists(nameOf(count + 1))) {
        count += 1;
      }
    },

    async push(name: string) {
      await moveDatabase(files, name, nameOf(count + 1));
      count += 1;
    },

    async clear() {
      while (count > 0) {
        await pop();
      }
    },
  };
}
