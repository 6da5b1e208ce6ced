import type { Scenario } from './Scenario';

/** Lets start-up finish, then answers every SQL statement with `replaceStatement`. */
function createQueryScenario(replaceStatement: () => Promise<never>): Scenario {
  return ({ openDatabase, hideSplashScreen }) => {
    let hasStarted = false;
    return {
      hideSplashScreen() {
        hasStarted = true;
        hideSplashScreen();
      },
      async openDatabase() {
        const connection = await openDatabase();
        return {
          ...connection,
          executeStatement: (sql, parameters) =>
            hasStarted ? replaceStatement() : connection.executeStatement(sql, parameters),
        };
      },
    };
  };
}

export const QUERY_SCENARIOS: Record<string, Scenario> = {
  'queries-pending': createQueryScenario(() => new Promise(() => {})),
  'queries-fail': createQueryScenario(() => Promise.reject(new Error('disk I/O error'))),
};
