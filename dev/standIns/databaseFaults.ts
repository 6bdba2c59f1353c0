import type { SqlParameter } from '@/db/database';
import type { Services } from '@/services/types';

import { readState } from './storage';

/** The app runs these statements before it shows any screen, so read faults skip them. */
const STARTUP_STATEMENT_PATTERN = /PRAGMA|stored_values|catalog_version|fx_rates/;

type OpenConnection = Services['openConnection'];

/** Applies the stand-in state's `databaseFault`, which holds a screen in its loading or error state. */
export function injectDatabaseFaults(openConnection: OpenConnection): OpenConnection {
  return async () => {
    if (readState('databaseFault') === 'openFailure') {
      throw new Error('databaseFault is "openFailure".');
    }
    const connection = await openConnection();
    return {
      execAsync: (script) => connection.execAsync(script),
      async runAsync(statement, parameters) {
        if (statement.startsWith('ATTACH') && readState('databaseFault') === 'attachFailure') {
          throw new Error('databaseFault is "attachFailure".');
        }
        return connection.runAsync(statement, parameters);
      },
      async getAllAsync<Row>(statement: string, parameters: SqlParameter[]): Promise<Row[]> {
        const fault = STARTUP_STATEMENT_PATTERN.test(statement) ? null : readState('databaseFault');
        if (fault === 'readFailure') throw new Error('databaseFault is "readFailure".');
        if (fault === 'pendingRead') return new Promise(() => undefined);
        return connection.getAllAsync<Row>(statement, parameters);
      },
    };
  };
}
