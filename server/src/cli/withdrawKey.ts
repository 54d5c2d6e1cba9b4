import * as z from 'zod';
import { systemClock } from '../clock.js';
import {
  describeSigningKeys,
  withdrawSigningKey,
} from '../modules/operator/keyWithdrawal.js';
import { createCommand, createValueParser } from './commandLine.js';
import { runMigratedDatabaseCommand } from './runDatabaseCommand.js';

const command = createCommand(
  'withdraw-key',
  'Withdraws a ticket signing key that has leaked, for good. Replace TICKET_SIGNING_KEY first.',
)
  .argument(
    '[key id]',
    'without it, the command only lists the keys',
    createValueParser(
      z
        .string()
        .toLowerCase()
        .regex(/^[0-9a-f]{8}$/),
      '8 hexadecimal digits, such as 58c715b4',
    ),
  )
  .parse();

await runMigratedDatabaseCommand(async database => {
  const now = systemClock.getCurrentTime();
  const keyId: string | undefined = command.processedArgs[0];
  if (keyId === undefined) {
    console.log(await describeSigningKeys(database, now));
    return;
  }

  await withdrawSigningKey(database, keyId, now);
  console.log(
    `Withdrew the key ${keyId}. Readers reject its tickets once they have the new key list.`,
  );
  console.log(
    "Each rider's unused and active tickets are signed again at the next wallet sync.",
  );
});
