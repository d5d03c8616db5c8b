import type {FastifyReply, FastifyRequest} from 'fastify';

/** A WMS or WFS call's parameters, from its address and its form, named in capitals. */
export const parametersOf = ({query, body}: FastifyRequest) =>
  Object.fromEntries(
    Object.entries({...(query as object), ...(body as object)}).map(
      ([name, value]) => [name.toUpperCase(), String(value)],
    ),
  ) as Record<string, string | undefined>;

/** Map services report their errors with a 200. */
export const sendException = (reply: FastifyReply, code: string) =>
  reply
    .type('text/xml')
    .send(
      `<?xml version="1.0"?><ServiceExceptionReport><ServiceException code="${code}"/></ServiceExceptionReport>`,
    );
