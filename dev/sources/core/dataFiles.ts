import {createReadStream, existsSync, readdirSync} from 'node:fs';
import type {FastifyReply, FastifyRequest} from 'fastify';
import Papa from 'papaparse';
import {gunzipped, readLines} from '../../../server/sources/readLines';

export const namesIn = (folder: string): string[] =>
  existsSync(folder) ? readdirSync(folder).sort() : [];

export const linesOf = async (
  gzipFile: string,
  isWanted: (line: string) => boolean = () => true,
): Promise<string[]> => {
  const wanted: string[] = [];
  for await (const lines of readLines(gunzipped(createReadStream(gzipFile)))) {
    wanted.push(...lines.filter(isWanted));
  }
  return wanted;
};

export const csvRows = <Row>(text: string, delimiter: string): Row[] =>
  Papa.parse<Row>(text, {delimiter, header: true, skipEmptyLines: true}).data;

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
