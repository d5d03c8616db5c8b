import {z} from 'zod';
import type {Api} from '../server/http/createApi';
import {describeData} from './describeData';
import {faultSchema} from './sources/faults';
import type {DevContext} from './startStack';
import type {DevInfo} from './tour';

/** What the side panel asks: which data is served, the clock, and sources' faults. */
export const controlRoutes = (
  app: Api,
  {dataDir, clock, faults}: DevContext,
) => {
  app.get('/dev/info', (): DevInfo => ({
    ...describeData(dataDir),
    clockLeadMs: clock.leadMs(),
  }));
  app.post(
    '/dev/clock',
    {schema: {body: z.object({advanceMs: z.number()})}},
    ({body}) => {
      clock.advance(body.advanceMs);
      return {clockLeadMs: clock.leadMs()};
    },
  );
  if (!faults) {
    return;
  }
  app.get('/dev/faults', () => ({items: faults.list()}));
  app.post('/dev/faults', {schema: {body: faultSchema}}, ({body}) => {
    faults.add(body);
    return {items: faults.list()};
  });
  app.delete(
    '/dev/faults',
    {schema: {querystring: faultSchema.pick({source: true}).partial()}},
    ({query}) => {
      faults.clear(query.source);
      return {items: faults.list()};
    },
  );
};
