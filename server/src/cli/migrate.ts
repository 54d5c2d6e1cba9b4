import { migrateDatabase } from '../db/database.js';
import { runDatabaseCommand } from './runDatabaseCommand.js';

await runDatabaseCommand(async database => {
  await migrateDatabase(database);
  console.log('The database schema is up to date.');
});
