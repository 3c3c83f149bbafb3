import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

import type { Settings } from '@gablebid/backend/src/settings';

import { LOOPBACK_HOST } from '../../stackConfig';

type Reply = (response: ServerResponse) => void;

interface ModelServer {
  /** Points the production language model adapter at this server. */
  settings: Settings;
  requestBodies: unknown[];
  close: () => void;
}

export function buildJsonReply(
  status: number,
  body: unknown,
  headers: Record<string, string> = {},
): Reply {
  return (response) => {
    response
      .writeHead(status, { 'Content-Type': 'application/json', ...headers })
      .end(JSON.stringify(body));
  };
}

export function buildCompletionReply(content: string, finishReason = 'stop'): Reply {
  return buildJsonReply(200, {
    choices: [{ finish_reason: finishReason, message: { role: 'assistant', content } }],
  });
}

/** Serves chat completions on a free loopback port: `replies` in order, then the last one repeatedly. */
export async function startModelServer(replies: readonly Reply[]): Promise<ModelServer> {
  const requestBodies: unknown[] = [];
  const server = createServer(async (request, response) => {
    const requestCount = requestBodies.push(await json(request));
    replies[Math.min(requestCount, replies.length) - 1]?.(response);
  });
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  const { port } = server.address() as AddressInfo;
  return {
    settings: {
      LANGUAGE_MODEL_BASE_URL: `http://${LOOPBACK_HOST}:${port}/v1`,
      LANGUAGE_MODEL_NAME: 'test-model',
    },
    requestBodies,
    close: () => server.close().closeAllConnections(),
  };
}
