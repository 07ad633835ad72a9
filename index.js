/**
 * Phone entry point: hands the real services to the app.
 */

import { AppRegistry } from 'react-native';
import App from './App';
import { name } from './app.json';
import { createRepository } from './src/repository';
import * as clipboard from './src/services/clipboard';
import * as clock from './src/services/clock';
import { openDatabase } from './src/services/database';
import * as files from './src/services/files';
import * as screenAwake from './src/services/screenAwake';

const services = {
  clipboard,
  clock,
  files,
  screenAwake,
  openRepository: async () => createRepository(await openDatabase(), clock),
};

function PhoneApp() {
  return <App services={services} />;
}

AppRegistry.registerComponent(name, () => PhoneApp);
