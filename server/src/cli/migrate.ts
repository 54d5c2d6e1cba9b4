import { systemClock } from '../clock.js';
import { recordAuditEvent } from '../db/auditLog.js';
import { migrateDatabase } from '../db/database.js';
import { createCommand } from './commandLine.js';
import { runDatabaseCommand } from './runDatabaseCommand.js';

createCommand('migrate', 'Applies the pending database migrations.').parse();

await runDatabaseCommand(async database => {
  const migrationCount = await migrateDatabase(database);
  if (migrationCount > 0) {
    // Drizzle commits the migrations in a transaction of its own.
    await recordAuditEvent(database, {
      command: 'migrate',
      occurredAt: systemClock.getCurrentTime(),
      details: { migrationCount },
    });
  }
  console.log('The database schema is up to date.');
});
