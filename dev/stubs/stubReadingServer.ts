import {EventEmitter, once} from 'node:events';
import type {IncomingHttpHeaders} from 'node:http';
import {json} from 'node:stream/consumers';
import {startLoopbackServer} from '../node/loopbackServer';

export const STUB_API_KEY = 'stub-reading-key';

export const STUB_LINES = [
  ['Pillar', 'Latitude', 'Longitude'],
  ['P1', '6°12\'00"N', '2°00\'00"W'],
  ['P2', '6°12\'00"N', '1°59\'24"W'],
  ['P3', '6°12\'36"N', '1°59\'24"W'],
];

type Reply = {status: number; body?: unknown} | 'hang';

interface RecordedRequest {
  path?: string;
  headers: IncomingHttpHeaders;
  body: unknown;
  /** Resolves when the response has ended or the client has disconnected. */
  closed: Promise<unknown>;
}

export function buildCompletionReply(
  message: object,
  finishReason: string | null = 'stop',
): Reply {
  return {
    status: 200,
    body: {choices: [{message, finish_reason: finishReason}]},
  };
}

export const SUCCESS_REPLY = buildCompletionReply({
  content: JSON.stringify({lines: STUB_LINES}),
});

/** Starts an OpenAI-compatible endpoint on loopback. The last of `replies` repeats. */
export async function startStubReadingServer(
  replies: Reply[] = [SUCCESS_REPLY],
) {
  const requests: RecordedRequest[] = [];
  const events = new EventEmitter();
  const server = await startLoopbackServer(async (request, response) => {
    response.setHeader('Access-Control-Allow-Origin', '*');
    response.setHeader(
      'Access-Control-Allow-Headers',
      'authorization, content-type',
    );
    if (request.method !== 'POST') {
      response.end();
      return;
    }
    const reply = replies[Math.min(requests.length, replies.length - 1)];
    const closed = once(response, 'close');
    requests.push({
      path: request.url,
      headers: request.headers,
      body: await json(request),
      closed,
    });
    events.emit('request');
    if (reply !== 'hang') {
      response
        .writeHead(reply.status, {'Content-Type': 'application/json'})
        .end(JSON.stringify(reply.body ?? {}));
    }
  });
  return {
    ...server,
    requests,
    waitForNextRequest: () => once(events, 'request'),
  };
}
