import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import { text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';

import cors from 'cors';
import express from 'express';

import { printHtmlToPdf } from '../fakes/documentPrinter';
import { prepareObjectPath } from '../fakes/localObjectStore';
import { PORTS } from '../stackConfig';
import { FILES_DIRECTORY } from './paths';
import type { AddCleanup } from './runScript';

/** Serves the upload and download URLs of the local object store, and prints PDFs for the browser preview. */
export async function startFileServer(host: string, addCleanup: AddCleanup): Promise<void> {
  const server = express()
    .use(cors())
    .use(express.static(FILES_DIRECTORY))
    .put('/*key', async (request, response) => {
      await pipeline(request, createWriteStream(await prepareObjectPath(request.path.slice(1))));
      response.end();
    })
    .post('/print', async (request, response) => {
      response.type('pdf').send(await printHtmlToPdf(await text(request)));
    })
    .listen(PORTS.files, host);
  addCleanup(() => server.close());
  await once(server, 'listening');
}
