import {createReadStream, existsSync, readdirSync} from 'node:fs';
import {createInterface} from 'node:readline';
import type {FastifyReply, FastifyRequest} from 'fastify';
import {gunzipped} from '../../../server/sources/batches';

export const namesIn = (folder: string): string[] =>
  existsSync(folder) ? readdirSync(folder).sort() : [];

export const linesOf = (gzipFile: string): AsyncIterable<string> =>
  createInterface({input: gunzipped(createReadStream(gzipFile))});

export const originOf = ({protocol, host}: FastifyRequest) =>
  `${protocol}://${host}`;

/** As an object store does: gzip with no `Content-Encoding`, or an XML 404. */
export const sendStoredFile = (reply: FastifyReply, file: string | null) =>
  file && existsSync(file)
    ? reply.type('application/octet-stream').send(createReadStream(file))
    : reply
        .code(404)
        .type('application/xml')
        .send('<Error><Code>NoSuchKey</Code></Error>');
