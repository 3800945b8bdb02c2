import 'react-native-get-random-values';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { App } from './src/app';
import { DeviceDatePicker } from './src/shared/infrastructure/device/DeviceDatePicker';
import { deviceExporter } from './src/shared/infrastructure/device/deviceExporter';
import { deviceFiles } from './src/shared/infrastructure/device/deviceFiles';
import { deviceInbox } from './src/shared/infrastructure/device/deviceInbox';
import { createSqliteVault } from './src/shared/infrastructure/vault/sqliteVault';

/** @type {import('./src/shared/ui/services').Services} */
const services = {
  vault: createSqliteVault(deviceFiles, createAsyncStorage('preferences')),
  exporter: deviceExporter,
  inbox: deviceInbox,
  DatePicker: DeviceDatePicker,
};

function PhoneApp() {
  return <App services={services} />;
}

AppRegistry.registerComponent(name, () => PhoneApp);
