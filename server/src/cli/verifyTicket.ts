import { createReadStream } from 'node:fs';
import { parseArgs } from 'node:util';
import { systemClock } from '../clock.js';
import { readJson } from '../feeds/readJson.js';
import { instantParameter } from '../http/schemas.js';
import { getErrorMessage, InputError } from '../InputError.js';
import { verifyTicketCode } from '../modules/tickets/code/verifyTicketCode.js';
import {
  ticketKeyListSchema,
  type TicketKeyList,
} from '../modules/tickets/schemas.js';
import { getTicketNumber } from '../modules/tickets/ticketNumber.js';
import { isUrlSource, readSource } from '../region/localSources.js';
import { runCommand } from './runCommand.js';
import { resolveUserPath } from './userPath.js';

const DEFAULT_KEYS_URL = `http://127.0.0.1:${process.env.PORT ?? 4000}/ticket-keys`;
const USAGE = `Usage: npm run verify-ticket -- '<code>' [--keys <URL or file>] [--at <time>]
  <code>  The text of the QR code, in single quotes
  --keys  The response of GET /ticket-keys (default: ${DEFAULT_KEYS_URL})
  --at    The time of the inspection, such as 2027-01-11T08:12:00+01:00 (default: now)`;

interface CommandOptions {
  code: string;
  keysSource: string;
  time: Date;
}

function parseOptions(): CommandOptions {
  try {
    const { values, positionals } = parseArgs({
      allowPositionals: true,
      options: {
        keys: { type: 'string', default: DEFAULT_KEYS_URL },
        at: {
          type: 'string',
          default: systemClock.getCurrentTime().toISOString(),
        },
      },
    });
    if (positionals.length !== 1) {
      throw new Error(
        `Expected one code, got ${positionals.length} arguments.`,
      );
    }

    const time = instantParameter.safeParse(values.at).data;
    if (!time) {
      throw new Error(`--at must be an RFC 3339 time, got "${values.at}".`);
    }
    // A code never starts or ends with a space, and scanners append a line break.
    return { code: positionals[0].trim(), keysSource: values.keys, time };
  } catch (error) {
    throw new InputError(`${getErrorMessage(error)}\n${USAGE}`);
  }
}

function readKeyList(source: string): Promise<TicketKeyList> {
  const readFile = (path: string, fileName = path): Promise<TicketKeyList> =>
    readJson(createReadStream(path), fileName, ticketKeyListSchema);

  return isUrlSource(source)
    ? readSource(source, readFile)
    : readFile(resolveUserPath(source), source);
}

await runCommand(async () => {
  const { code, keysSource, time } = parseOptions();
  const result = verifyTicketCode(code, await readKeyList(keysSource), time);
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
