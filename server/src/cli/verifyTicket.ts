import { createReadStream } from 'node:fs';
import { systemClock } from '../clock.js';
import { readJson } from '../feeds/readJson.js';
import { instantParameter } from '../http/schemas.js';
import { verifyTicketCode } from '../modules/tickets/code/verifyTicketCode.js';
import {
  ticketKeyListSchema,
  type TicketKeyList,
} from '../modules/tickets/schemas.js';
import { getTicketNumber } from '../modules/tickets/ticketNumber.js';
import { isUrlSource, readSource } from '../region/localSources.js';
import { createCommand, createValueParser } from './commandLine.js';
import { runCommand } from './runCommand.js';
import { resolveUserPath } from './userPath.js';

const DEFAULT_KEYS_URL = `http://127.0.0.1:${process.env.PORT ?? 4000}/ticket-keys`;

const command = createCommand(
  'verify-ticket',
  'Checks a ticket code as a reader does. Exits with code 2 if it is rejected.',
)
  .argument('<code>', 'the text of the QR code, in single quotes')
  .option(
    '--keys <URL or file>',
    'the response of GET /ticket-keys',
    DEFAULT_KEYS_URL,
  )
  .option(
    '--at <time>',
    'the time of the inspection (default: now)',
    createValueParser(
      instantParameter,
      'an RFC 3339 time, such as 2027-01-11T08:12:00+01:00',
    ),
  )
  .parse();

function readKeyList(source: string): Promise<TicketKeyList> {
  const readFile = (path: string, fileName = path): Promise<TicketKeyList> =>
    readJson(createReadStream(path), fileName, ticketKeyListSchema);

  return isUrlSource(source)
    ? readSource(source, readFile)
    : readFile(resolveUserPath(source), source);
}

await runCommand(async () => {
  const { keys, at = systemClock.getCurrentTime() } = command.opts<{
    keys: string;
    at?: Date;
  }>();
  // A code never starts or ends with a space, and scanners append a line break.
  const code = command.args[0].trim();

  const result = verifyTicketCode(code, await readKeyList(keys), at);
  if (!result.isValid) {
    console.log(`REJECTED: ${result.reason}`);
    process.exitCode = 2;
    return;
  }

  const { credential, proof } = result.code;
  console.log('VALID');
  console.log(`Ticket     ${credential.ticketId}`);
  console.log(`Number     ${getTicketNumber(credential.ticketId)}`);
  console.log(`Product    ${credential.productId}`);
  console.log(`Trip       ${proof.activationIndex + 1} of ${credential.trips}`);
  console.log(`Activated  ${proof.activatedAt.toISOString()}`);
  console.log(`Expires    ${result.expiresAt.toISOString()}`);
});
