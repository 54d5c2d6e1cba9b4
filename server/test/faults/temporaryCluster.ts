import { execFile } from 'node:child_process';
import { readFile, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, onTestFinished } from 'vitest';
import { LOOPBACK_HOST } from '../../dev/httpListener.js';
import { connectClient } from '../../src/db/connectivity.js';
import { bindServer } from '../../src/http/bindServer.js';

const executeFile = promisify(execFile);

/** Debian keeps initdb and pg_ctl out of PATH, and some systems have no pg_config. */
async function findBinaryDirectory() {
  return executeFile('pg_config', ['--bindir']).then(
    ({ stdout }) => stdout.trim(),
    () => '',
  );
}

/** PostgreSQL refuses to run as root. */
async function runAsClusterOwner(command: string, args: string[]) {
  const { stdout } =
    process.getuid() === 0
      ? await executeFile(
          'runuser',
          ['-u', 'postgres', '--', command, ...args],
          { cwd: '/' },
        )
      : await executeFile(command, args);
  return stdout.trim();
}

async function findFreePort() {
  const server = createServer();
  const port = await bindServer(server, 0, LOOPBACK_HOST);
  server.close();
  return port;
}

/** A PostgreSQL server that only this test file uses, so that it may be restarted and frozen. Call it at the top level. */
export async function startTemporaryCluster() {
  const binaryDirectory = await findBinaryDirectory();
  const dataDirectory = await runAsClusterOwner('mktemp', [
    '-d',
    '/tmp/rivelac-cluster-XXXXXX',
  ]);
  const port = await findFreePort();
  const url = `postgres://postgres@${LOOPBACK_HOST}:${port}/postgres`;

  const runTool = (name: string, ...args: string[]) =>
    runAsClusterOwner(join(binaryDirectory, name), [
      ...args,
      `--pgdata=${dataDirectory}`,
    ]);
  const controlServer = (...args: string[]) =>
    runTool('pg_ctl', ...args, '--wait', `--log=${dataDirectory}/server.log`);

  await runTool(
    'initdb',
    '--username=postgres',
    '--auth=trust',
    '--encoding=UTF8',
    '--no-locale',
    '--no-sync',
  );
  await controlServer(
    'start',
    `--options=-p ${port} -h ${LOOPBACK_HOST} -k ${dataDirectory} -c fsync=off`,
  );
  afterAll(async () => {
    await controlServer('stop', '--mode=immediate');
    await rm(dataDirectory, { recursive: true });
  });

  async function runQueries(...statements: string[]) {
    const client = await connectClient(url);
    for (const statement of statements) {
      await client.query(statement);
    }
    await client.end();
  }

  /** Suspends the server's processes, whose connections stay open, until the returned function or the end of the test. */
  async function freezeServer() {
    const pidFile = await readFile(
      join(dataDirectory, 'postmaster.pid'),
      'utf8',
    );
    const postmasterId = Number.parseInt(pidFile);
    // First, so that it starts and reaps no child.
    process.kill(postmasterId, 'SIGSTOP');
    const { stdout } = await executeFile('pgrep', ['-P', String(postmasterId)]);
    const processIds = [...stdout.trim().split('\n').map(Number), postmasterId];
    processIds.forEach(id => process.kill(id, 'SIGSTOP'));

    const resumeServer = () =>
      processIds.splice(0).forEach(id => process.kill(id, 'SIGCONT'));
    onTestFinished(resumeServer);
    return resumeServer;
  }

  return {
    url,
    freezeServer,
    restartServer: () => controlServer('restart', '--mode=fast'),
    setReadOnly: (isReadOnly: boolean) =>
      runQueries(
        `alter system set default_transaction_read_only = ${isReadOnly}`,
        'select pg_reload_conf()',
      ),
  };
}
