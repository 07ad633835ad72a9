/**
 * Browser entry point: hands stand-ins for the phone's services to the app.
 */

import { AppRegistry } from 'react-native';
import App from '../App';
import { name } from '../app.json';
import { createRepository } from '../src/repository';
import * as clock from '../src/services/clock';
import * as clipboard from './services/clipboard';
import * as files from './services/files';
import * as screenAwake from './services/screenAwake';
import { openStoredDatabase } from './services/storedDatabase';
import { keepTouchesOnTheirTarget } from './touches';

const wantsSample = new URLSearchParams(window.location.search).has('sample');
document.getElementById('to-sample').hidden = wantsSample;
document.getElementById('to-own').hidden = !wantsSample;

async function openRepository() {
  const { database, isNew } = await openStoredDatabase(wantsSample ? 'sample' : 'own');
  if (wantsSample && isNew) {
    const { addSampleData } = await import('./sample/addSampleData');
    await addSampleData(database, Date.now());
  }
  return createRepository(database, clock);
}

const services = {
  clipboard, clock, files, screenAwake, openRepository,
};

// A phone has every font from the start. A browser would fetch each when it is first needed.
document.fonts.forEach((font) => font.load());

keepTouchesOnTheirTarget();

AppRegistry.registerComponent(name, () => App);
AppRegistry.runApplication(name, {
  rootTag: document.getElementById('root'),
  initialProps: { services },
});
