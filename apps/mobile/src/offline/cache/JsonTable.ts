import type { Database } from '../../platform/database';

/** A small table of JSON values by id. Values keep their identity until they change, so React can skip renders. */
export class JsonTable<Value> {
  private readonly valueById: Map<string, Value>;
  private values: Value[] | null = null;

  constructor(
    private readonly database: Database,
    private readonly tableName: string,
  ) {
    const rows = database.getAllSync<{ id: string; json: string }>(`SELECT id, json FROM ${tableName}`, []);
    this.valueById = new Map(rows.map(({ id, json }) => [id, JSON.parse(json) as Value]));
  }

  find(id: string): Value | undefined {
    return this.valueById.get(id);
  }

  list(): Value[] {
    this.values ??= [...this.valueById.values()];
    return this.values;
  }

  upsert(id: string, value: Value): void {
    const json = JSON.stringify(value);
    if (json !== JSON.stringify(this.find(id))) {
      this.database.runSync(`INSERT OR REPLACE INTO ${this.tableName} (id, json) VALUES (?, ?)`, [id, json]);
      this.valueById.set(id, value);
      this.values = null;
    }
  }

  delete(id: string): void {
    if (this.valueById.delete(id)) {
      this.database.runSync(`DELETE FROM ${this.tableName} WHERE id = ?`, [id]);
      this.values = null;
    }
  }

  clear(): void {
    [...this.valueById.keys()].forEach((id) => this.delete(id));
  }
}
