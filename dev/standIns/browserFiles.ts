import {
  type DatabaseFiles,
  SAFETY_FOLDER,
} from '../../src/shared/infrastructure/vault/DatabaseFiles';
import { download } from './browserExporter';
import { callWorker } from './callWorker';

const pathOf = (name: string) => `/${name}`;

export const browserFiles: DatabaseFiles = {
  pathOf,
  // The pool's names are flat, so there is no folder to make.
  prepare: async () => undefined,
  exists: async name => (await callWorker('list')).includes(pathOf(name)),

  async open(name) {
    const path = pathOf(name);
    await callWorker('open', path);
    return {
      execute: (sql, params = []) => callWorker('execute', path, sql, params),
      close: () => callWorker('close', path),
    };
  },

  async remove(name) {
    await callWorker('remove', pathOf(name));
  },

  async move(from, to) {
    await callWorker(
      'write',
      pathOf(to),
      await callWorker('read', pathOf(from)),
    );
    await callWorker('remove', pathOf(from));
  },

  async share(name, shownName) {
    download(shownName, await callWorker('read', pathOf(name)));
    return 'shared';
  },

  async removeCopies() {
    for (const path of await callWorker('list')) {
      if (path.startsWith(pathOf(SAFETY_FOLDER))) {
        await callWorker('remove', path);
      }
    }
  },
};
