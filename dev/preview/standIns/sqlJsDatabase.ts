import type { Database, SqlValue } from '@trail-camera/mobile/src/platform/database';
import type { Database as SqlJsDatabase } from 'sql.js';

/** Gives sql.js the interface of expo-sqlite. `onWrite` follows each `runSync`. */
export function adaptSqlJsDatabase(database: SqlJsDatabase, onWrite?: () => void): Database {
  return {
    execSync: (sql) => database.exec(sql),

    runSync(sql, parameters) {
      database.run(sql, parameters);
      onWrite?.();
    },

    getAllSync<Row>(sql: string, parameters: SqlValue[]): Row[] {
      const statement = database.prepare(sql, parameters);
      const rows: Row[] = [];
      while (statement.step()) {
        rows.push(statement.getAsObject() as Row);
      }
      statement.free();
      return rows;
    },

    withTransactionSync(task) {
      database.run('BEGIN');
      try {
        task();
        database.run('COMMIT');
      } catch (error) {
        database.run('ROLLBACK');
        throw error;
      }
    },
  };
}
