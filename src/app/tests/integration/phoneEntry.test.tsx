import '../../../../test/native/mockNativeLibraries';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, render, screen } from '@testing-library/react-native';
import { cpSync, existsSync } from 'node:fs';
import {
  AccessibilityInfo,
  AppRegistry,
  BackHandler,
  DeviceEventEmitter,
  Linking,
  Platform,
} from 'react-native';
import { takeBackup } from '../../../../test/backups';
import { kerbCrew, savePlans } from '../../../../test/builders';
import { disk, DocumentDirectoryPath } from '../../../../test/native/fsDouble';
import { nodeDevice } from '../../../../test/nodeDevice';
import {
  button,
  daysAgo,
  fill,
  press,
  sees,
  settle,
  tap,
} from '../../../../test/renderApp';
import { formatDate } from '../../../shared/domain/dates';

const register = jest.spyOn(AppRegistry, 'registerComponent');
require('../../../../index');
const [[appName, getApp]] = register.mock.calls.slice(-1);
const PhoneApp = getApp();

const INBOX_COPY = `${DocumentDirectoryPath}/Inbox/site backup é.levelpeg`;

/** The URL that the platform gives the app for a backup opened elsewhere. */
async function sendBackup() {
  const other = nodeDevice();
  const store = await other.vault.open();
  await savePlans(store, kerbCrew());
  const path = await takeBackup(other, store);
  if (Platform.OS === 'ios') {
    cpSync(path, INBOX_COPY);
    return encodeURI(`file://${INBOX_COPY}`);
  }
  disk.contentUrls['content://downloads/msf%3A42'] = path;
  return 'content://downloads/msf%3A42';
}

async function startOnKerbNorth() {
  Linking.getInitialURL.mockResolvedValue(await sendBackup());
  render(<PhoneApp />);
  await tap('Replace my data', /Kerb north/);
}

describe.each(['android', 'ios'])('the phone entry on %s', platform => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform);
    Linking.getInitialURL.mockResolvedValue(null);
    Linking.addEventListener.mockClear();
  });

  test('starts empty, and Restore leads to opening a backup from another app', async () => {
    render(<PhoneApp />);
    await sees('No crews yet');
    expect(appName).toBe('Levelpeg');
    await press('tab', 'Settings');
    await tap('Restore');
    await sees(/Find the file that ends in .levelpeg/);

    const [[, onUrl]] = Linking.addEventListener.mock.calls;
    await act(() =>
      onUrl({ url: platform === 'ios' ? 'file:///gone' : 'content://gone' }),
    );
    await sees(/The file could not be read/);

    const url = await sendBackup();
    await act(() => onUrl({ url }));
    await sees('1 crew, 0 days');
    expect(existsSync(INBOX_COPY)).toBe(false);
  });

  test('restores the backup that launched it, then saves a day on a picked date', async () => {
    await startOnKerbNorth();
    await tap('Enter shift result', 'Date');

    const picker =
      platform === 'ios'
        ? screen.UNSAFE_getByType('Calendar').props
        : DateTimePickerAndroid.open.mock.calls.at(-1)[0];
    expect(picker.value).toEqual(new Date(`${daysAgo(0)}T12:00:00`));
    expect(picker.maximumDate).toEqual(new Date(`${daysAgo(0)}T23:59:59.999`));
    await act(async () =>
      picker.onValueChange({}, new Date(`${daysAgo(1)}T23:30:00`)),
    );
    if (platform === 'ios') {
      await tap('Done');
    }
    expect(button('Date')).toHaveAccessibilityValue({
      text: formatDate(daysAgo(1), 'EEEE d MMMM yyyy'),
    });

    await fill({ Production: '50' });
    await tap('Save');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Day saved: −900.00',
    );
  });
});

test("Android's back closes a sheet before it leaves the screen", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await startOnKerbNorth();
  await tap('Add resource');

  const [, newestListener] = listen.mock.calls.at(-1);
  act(() => expect(newestListener()).toBe(true));
  await settle();
  expect(screen.queryByLabelText('Description')).toBeNull();
  expect(button('Enter shift result')).toBeOnTheScreen();
});

test('a tall keyboard shrinks the live figure to a line, and its key says that it saves', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  await startOnKerbNorth();
  await tap('Enter shift result');
  await fill({ Production: '50' });
  expect(screen.getByLabelText('Production')).toHaveProp(
    'inputAccessoryViewButtonLabel',
    'Save',
  );

  act(() =>
    DeviceEventEmitter.emit('keyboardWillShow', {
      endCoordinates: { screenY: 200 },
    }),
  );
  expect(screen.queryByText('Revenue')).toBeNull();
  await sees('−$900.00');
  act(() => DeviceEventEmitter.emit('keyboardWillHide', {}));
  await sees('Revenue');
});
