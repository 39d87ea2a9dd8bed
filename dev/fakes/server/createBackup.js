import { randomUUID } from 'node:crypto';

/** Copies every table. The returned function restores the copy and rotates the dataset id. */
export function createBackup(database) {
  const dumps = Object.entries(database)
    .filter(([, table]) => table instanceof Map)
    .map(([name, table]) => [name, JSON.stringify([...table])]);

  return function restoreBackup() {
    for (const [name, dump] of dumps) database[name] = new Map(JSON.parse(dump));
    database.datasetId = randomUUID();
  };
}
