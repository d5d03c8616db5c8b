import {communeCodeSchema} from '@lopin/domain/commune';
import {z} from 'zod';
import {openForWriting} from '../../server/atlas/database';
import {badInput} from '../../server/http/ApiError';
import type {Api} from '../../server/http/createApi';
import type {Services} from '../../server/services';
import {describeData} from '../describeData';
import type {DevContext} from '../startStack';

const choiceSchema = z.object({
  /** Where the stand-in phone is, by default. */
  communeCode: communeCodeSchema.optional(),
  /** By default, the first `count` that need the geocoder. */
  addresses: z.array(z.string()).optional(),
  count: z.int().positive().default(3),
  times: z.int().positive().default(2),
});

/** `POST /dev/unresolved` makes the geocoder fail for certificates that have no plot yet. */
export const searchStandInRoutes = (
  app: Api,
  {atlas, stateDir}: Services,
  {dataDir, faults}: DevContext,
) => {
  if (!faults) {
    return;
  }

  // Otherwise only the first search of a municipality could be made to fail.
  const forgetAnswers = async (communeCode: string) => {
    const db = openForWriting(stateDir);
    db.prepare('DELETE FROM placements WHERE commune = ?').run(communeCode);
    db.close();
    await atlas.refresh(communeCode, 'certificates', true);
  };

  app.post(
    '/dev/unresolved',
    {schema: {body: choiceSchema}},
    async ({body}) => {
      await atlas.ensureMunicipalities();
      const municipality = body.communeCode
        ? atlas.municipality(body.communeCode)
        : atlas.municipalitiesNear(describeData(dataDir).home)[0];
      if (!municipality) {
        throw badInput('communeCode', 'No such municipality');
      }
      await forgetAnswers(municipality.code);
      const waiting = atlas
        .certificatesIn(municipality.code)
        .flatMap(({plotRef, address}) => (!plotRef && address) || []);
      const addresses =
        body.addresses ?? [...new Set(waiting)].slice(0, body.count);

      faults.clear('geocoder');
      for (const address of addresses) {
        faults.add({
          source: 'geocoder',
          kind: 'down',
          matching: `q=${address}`,
          times: body.times,
        });
      }
      return {municipality: municipality.name, addresses};
    },
  );
};
