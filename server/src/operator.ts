import { ApiError } from '@rackmates/core/models/errors';
import { loadConfigOrExit } from './environment';
import { createTransactionRunner } from './infrastructure/database/transaction';
import { createInfrastructure } from './infrastructure/infrastructure';
import type { Realtime } from './infrastructure/realtime/realtime';
import { requestReconnect } from './infrastructure/realtime/reconnectRequests';
import { getSessionRoom, getUserRoom } from './infrastructure/realtime/rooms';
import { runOperatorCommand } from './operatorCommands';
import { createServices } from './services';

const infrastructure = await createInfrastructure(loadConfigOrExit());
const { database, logger, pool } = infrastructure;

// This process has no sockets, so the recipients of its events are made to reconnect instead.
const affectedRooms = new Set<string>();
const realtime: Realtime = {
  ...infrastructure.realtime,
  emitEvent: (userIds) => userIds.forEach((id) => affectedRooms.add(getUserRoom(id))),
  disconnectSessions: (sessionIds) =>
    sessionIds.forEach((id) => affectedRooms.add(getSessionRoom(id))),
};
const runTransaction = createTransactionRunner(database, realtime.emitEvent, logger);
const services = createServices({ ...infrastructure, realtime, runTransaction });

try {
  const output = await runOperatorCommand(services, process.argv.slice(2));
  await requestReconnect(database, [...affectedRooms]);
  process.stdout.write(`${output}\n`);
} catch (error) {
  console.error(error instanceof ApiError ? error.message : error);
  process.exitCode = 1;
} finally {
  await pool.end();
}
