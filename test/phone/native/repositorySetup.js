/**
 * Sends the repository's own tests through the phone's database service.
 */

import { openDatabase } from '../../../src/services/database';
import { routeDatabasesThrough } from '../../fakes/repository';
import { databaseFiles } from './sqlite';

routeDatabasesThrough((sqlite) => {
  databaseFiles.set('database/last-pin.sqlite', sqlite);
  return openDatabase();
});
