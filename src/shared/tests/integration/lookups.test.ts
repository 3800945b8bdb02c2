import { kerbCrew } from '../../../../test/builders';
import { nodeDevice } from '../../../../test/nodeDevice';
import { startSession } from '../../application/session';

const { crew } = kerbCrew();
const loadNames = async (store, archived) =>
  (await store.listCrews({ archived })).map(({ name }) => name);

let device, session;
const rename = name => session.store.saveCrew({ ...crew, name });

beforeEach(async () => {
  device = nodeDevice();
  session = await startSession(await device.vault.open());
  await rename('Before');
});

test('an answer stands for its own arguments, until the next write', async () => {
  const answer = await session.lookup(loadNames, false).read();
  expect(session.lookup(loadNames, false).peek()).toEqual(['Before']);
  expect(await session.lookup(loadNames, false).read()).toBe(answer);
  expect(await session.lookup(loadNames, true).read()).toEqual([]);

  await rename('After');
  expect(session.lookup(loadNames, false).peek()).toBeUndefined();
  expect(await session.lookup(loadNames, false).read()).toEqual(['After']);
});

test('an answer that a write overtook is not remembered', async () => {
  let finish;
  const delay = new Promise(resolve => (finish = resolve));
  const slow = session.lookup(store =>
    loadNames(store, false).finally(() => delay),
  );

  const overtaken = slow.read();
  await new Promise(resolve => setTimeout(resolve, 0));
  await rename('After');
  finish();

  expect(await overtaken).toEqual(['Before']);
  expect(slow.peek()).toBeUndefined();
  expect(await slow.read()).toEqual(['After']);
});

test('a failure is not remembered', async () => {
  const names = session.lookup(loadNames, false);
  await device.sql('ALTER TABLE crews RENAME TO mislaid');
  await expect(names.read()).rejects.toThrow('no such table');
  await device.sql('ALTER TABLE mislaid RENAME TO crews');
  expect(await names.read()).toEqual(['Before']);
});

test('a read waits for a write that is under way', async () => {
  const names = session.lookup(loadNames, false);
  await names.read();
  const renaming = rename('After');
  expect(names.peek()).toBeUndefined();
  expect(await names.read()).toEqual(['After']);
  await renaming;
});
