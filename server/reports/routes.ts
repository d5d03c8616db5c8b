import {refParamsSchema} from '@lopin/domain/cadastralRef';
import {languageOf, type Language} from '@lopin/domain/language';
import {reportFileName, reportRequestSchema} from '@lopin/domain/report';
import {toDay} from '@lopin/domain/wire';
import PQueue from 'p-queue';
import {z} from 'zod';
import {proRequired, tryAgainLater} from '../http/ApiError';
import type {Api} from '../http/createApi';
import {RATE_LIMITS} from '../http/rateLimits';
import {whileConnected} from '../http/whileConnected';
import type {Services} from '../services';
import type renderReport from './renderReport';

const RENDER_REPORT = new URL('./renderReport.ts', import.meta.url);
const MAX_WAITING_REPORTS = 20;

/** Clients list their favourite language first; `*` states none. */
const acceptedLanguage = (header = ''): Language =>
  /^[a-z]/i.test(header) ? languageOf(header) : 'fr';

export const reportRoutes = (
  app: Api,
  {sheets, workers, clock}: Services,
): void => {
  // The other threads stay free for tiles and searches.
  const turns = new PQueue({concurrency: Math.floor(workers.threads / 2)});

  app.post(
    '/reports/:ref',
    {
      config: {rateLimit: RATE_LIMITS.reports},
      schema: {
        summary:
          'A plot’s PDF report (Pro), in the body’s language, else that of Accept-Language, else French',
        params: refParamsSchema,
        body: reportRequestSchema,
        response: {
          200: {
            description: 'The report',
            content: {'application/pdf': {schema: z.unknown()}},
          },
        },
      },
    },
    async ({params: {ref}, body, headers, viewer}, reply) => {
      if (!viewer.isPro) {
        throw proRequired('The PDF report');
      }
      const signal = whileConnected(reply);
      const sheet = await sheets.settled(ref, viewer, signal);
      if (turns.size >= MAX_WAITING_REPORTS) {
        throw tryAgainLater('busy', 'Too many reports are being made.');
      }
      // Not the queue's own `signal`, which would free a turn whose thread is still at work.
      const pdf = await turns.add(() => {
        signal.throwIfAborted();
        return workers.run<typeof renderReport>(RENDER_REPORT, {
          sheet,
          language:
            body?.language ?? acceptedLanguage(headers['accept-language']),
          madeOn: toDay(clock.now()),
        });
      });
      return reply
        .type('application/pdf')
        .header(
          'content-disposition',
          `attachment; filename="${reportFileName(ref)}"`,
        )
        .send(pdf);
    },
  );
};
