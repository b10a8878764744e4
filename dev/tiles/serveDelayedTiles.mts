/** A child process that serves each tile after the delay, in ms, of its first argument. */
import {startTileServer} from './tileServer';

const delayMs = Number(process.argv[2]);
const server = await startTileServer();
server.handleRequest = response =>
  setTimeout(() => server.sendImage(response), delayMs);
process.on('disconnect', server.close);
process.send?.(server.imagery);
