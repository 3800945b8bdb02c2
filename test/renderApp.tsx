import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { App } from '../src/app';
import { plusDays, toLocalDate } from '../src/shared/domain/dates';
import { savePlans } from './builders';
import { createFakeExporter } from './fakeExporter';
import { incomingFile, nodeDevice } from './nodeDevice';

export const daysAgo = count => plusDays(toLocalDate(new Date()), -count);

/** Lets the store answer, and the screens draw what it said. */
export async function settle() {
  for (let round = 0; round < 3; round += 1) {
    await act(() => new Promise(resolve => setTimeout(resolve, 0)));
  }
}

export const button = name => screen.getByRole('button', { name });

export async function press(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }, { timeout: 15_000 }));
  await settle();
}

export async function tap(...names) {
  for (const name of names) {
    await press('button', name);
  }
}

export async function fill(values) {
  for (const [label, text] of Object.entries(values)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
    await settle();
  }
}

export async function sees(...texts) {
  for (const text of texts) {
    expect(
      (await screen.findAllByText(text, {}, { timeout: 15_000 }))[0],
    ).toBeOnTheScreen();
  }
}

function TypedDate({ label, value, onChange }) {
  return <TextInput aria-label={label} value={value} onChangeText={onChange} />;
}

export async function launch(device) {
  const exporter = createFakeExporter();
  let receive;
  const inbox = {
    choose: null,
    subscribe(listener) {
      receive = listener;
      return () => undefined;
    },
  };
  render(
    <App
      services={{ vault: device.vault, exporter, inbox, DatePicker: TypedDate }}
    />,
  );
  await settle();
  return { exporter, openFile: path => act(() => receive(incomingFile(path))) };
}

/** The whole app on a real SQLite file. `store` is a second connection to it. */
export async function renderApp({ plans = [], days = [], settings = {} } = {}) {
  const device = nodeDevice();
  const store = await nodeDevice(device.folder).vault.open();
  await savePlans(store, ...plans);
  await store.saveDay(...days);
  await store.setSettings(settings);
  return { device, store, ...(await launch(device)) };
}
