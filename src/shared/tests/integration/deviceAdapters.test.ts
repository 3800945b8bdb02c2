import { dismissNextShare } from '../../../../test/native/mockNativeLibraries';
import { readdirSync, readFileSync, utimesSync } from 'node:fs';
import { Platform } from 'react-native';
import Share from 'react-native-share';
import {
  CachesDirectoryPath,
  disk,
  DocumentDirectoryPath,
} from '../../../../test/native/fsDouble';
import { nodeDevice } from '../../../../test/nodeDevice';
import { describeStoreContract } from '../../../../test/storeContract';
import { DEFAULT_SETTINGS } from '../../domain/settings';
import { deviceExporter } from '../../infrastructure/device/deviceExporter';
import { deviceFiles } from '../../infrastructure/device/deviceFiles';
import { createSqliteVault } from '../../infrastructure/vault/sqliteVault';

const EXPORTS = `${CachesDirectoryPath}/exports`;
const phoneVault = () => createSqliteVault(deviceFiles, nodeDevice().storage);

// No test closes its database, so each next one opens as after a JavaScript reload.
describeStoreContract('The nitro adapter', () => phoneVault().open());

describe.each(['android', 'ios'])('on %s', platform => {
  const exportParts = (name, ...parts) =>
    deviceExporter.exportCsv(name, async append => {
      for (const part of parts) {
        await append(part);
      }
    });

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform);
  });

  test('an export is shared from the cache, replacing one of the same name', async () => {
    await exportParts('week.csv', 'an earlier and longer file');
    await exportParts('week.csv', '\ufeffunit\r\n', 'm³\r\n');
    expect(Share.open).toHaveBeenLastCalledWith({
      url: `file://${EXPORTS}/week.csv`,
      type: 'text/csv',
      failOnCancel: false,
    });
    expect(readFileSync(`${EXPORTS}/week.csv`, 'utf8')).toBe(
      '\ufeffunit\r\nm³\r\n',
    );
  });

  test('cancelling the sheet is no failure, but a failing sheet is', async () => {
    dismissNextShare();
    await expect(exportParts('week.csv', 'a')).resolves.toBeUndefined();
    dismissNextShare();
    await expect(deviceExporter.shareText('targets')).resolves.toBeUndefined();
    Share.open.mockRejectedValueOnce(new Error('activityError'));
    await expect(exportParts('week.csv', 'a')).rejects.toThrow('activityError');
  });

  test('a file that was cut short is neither shared nor kept', async () => {
    disk.isFull = true;
    await expect(exportParts('week.csv', 'a')).rejects.toThrow('ENOSPC');
    expect(Share.open).not.toHaveBeenCalled();
    expect(readdirSync(EXPORTS)).toEqual([]);
  });

  test('an export is kept for a day, for the app that received it', async () => {
    await exportParts('old.csv', 'a');
    await exportParts('recent.csv', 'a');
    utimesSync(`${EXPORTS}/old.csv`, 1, 1);
    await exportParts('week.csv', 'a');
    expect(readdirSync(EXPORTS)).toEqual(['recent.csv', 'week.csv']);
  });

  test('a backup says whether it was shared, and Delete all data removes its copies', async () => {
    const vault = phoneVault();
    const store = await vault.open();
    dismissNextShare();
    expect(
      await vault.shareBackup('b.levelpeg', DEFAULT_SETTINGS, jest.fn()),
    ).toBe(platform === 'ios' ? 'dismissed' : 'unknown');
    expect(
      await vault.shareBackup('b.levelpeg', DEFAULT_SETTINGS, jest.fn()),
    ).toBe('shared');
    expect(readFileSync(`${EXPORTS}/b.levelpeg`, 'latin1').slice(68, 72)).toBe(
      'LVPG',
    );
    expect(disk.excludedFromBackup).toContain(
      `${DocumentDirectoryPath}/safety`,
    );

    await store.wipeAll();
    expect([
      ...readdirSync(CachesDirectoryPath),
      ...readdirSync(DocumentDirectoryPath),
    ]).toEqual(['levelpeg.db']);
  });
});
