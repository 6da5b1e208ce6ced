import type { SqlValue } from '../../src/services/SqlConnection';
import { simulateSlowOperation, type Scenario } from './Scenario';

/** `getRows` returns rows in place of the database, throws, or returns null to run the statement. */
function interceptStatements(getRows: (sql: string) => SqlValue[][] | null): Scenario {
  return ({ openDatabase }) => ({
    async openDatabase() {
      const connection = await openDatabase();
      return {
        ...connection,
        executeStatement: async (sql, parameters) =>
          getRows(sql) ?? connection.executeStatement(sql, parameters),
      };
    },
  });
}

/** The first take fails to finalize once, so that Retry succeeds. */
const failFirstTakeSave: Scenario = (services) => {
  let hasInsertedEvents = false;
  let hasFailed = false;
  return interceptStatements((sql) => {
    hasInsertedEvents ||= sql.includes('insert into "tap_events"');
    if (hasFailed || !hasInsertedEvents || !sql.startsWith('update "takes"')) return null;
    hasFailed = true;
    throw new Error('database or disk is full');
  })(services);
};

export const DATABASE_SCENARIOS: Record<string, Scenario> = {
  'database-unreadable': interceptStatements(() => {
    throw new Error('file is not a database');
  }),
  'database-newer': interceptStatements((sql) => (sql === 'PRAGMA user_version' ? [[9999]] : null)),
  'database-slow': ({ openDatabase, hostClock }) => ({
    openDatabase: () => simulateSlowOperation(hostClock).then(openDatabase),
  }),
  'take-save-fails': failFirstTakeSave,
};
