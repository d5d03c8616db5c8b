import {splitRef} from '@lopin/domain/cadastralRef';
import {MAX_CANDIDATES} from '@lopin/domain/listing';
import {findPlotsByRef, plotQueriesIn} from '../../places/plotsByRef';
import type {Services} from '../../services';
import {communeOfAddress} from '../../sources/addressId';
import {MAX_MUNICIPALITIES, TOLERANCE} from '../match/thresholds';
import {inDoubt, secondOpinion} from './secondOpinion';
import {briefly, oneOrSeveral, openCertificate, type Step} from './step';

/** A property on several plots has them all as candidates. */
export const byReference: Step = async (
  {refs = [], communeCodes},
  {atlas, towns},
) => {
  const gazetteer = await towns();
  const places = communeCodes.length <= MAX_MUNICIPALITIES ? communeCodes : [];
  const queries = refs
    .slice(0, MAX_CANDIDATES)
    .flatMap(ref =>
      (ref.place ? [ref.place] : places)
        .flatMap(code =>
          gazetteer
            .find(code)
            .filter(
              ({town, former}) => (former ?? town).code === code.toUpperCase(),
            ),
        )
        .flatMap(match => plotQueriesIn(match, ref)),
    );
  const {plots, failure} = await findPlotsByRef(atlas, queries);
  if (failure) {
    throw failure;
  }
  return oneOrSeveral(
    plots.slice(0, MAX_CANDIDATES).map(({cadastralRef}) => ({
      cadastralRef,
      reasons: [{kind: 'reference'}],
    })),
  );
};

/** Asks the register for the one certificate, rather than load its whole town. */
const fetchCertificate = async (id: string, {atlas, sources}: Services) => {
  const found = await sources.certificates.byNumber(
    id,
    briefly('certificates'),
  );
  const link =
    found?.addressId && found.hasHouseNumber
      ? await atlas.findPlotOfAddress({
          communeCode: communeOfAddress(found.addressId),
          addressId: found.addressId,
          point: found.point ?? undefined,
        })
      : null;
  return found && {...found, ...link};
};

/** Agents write a listing over an older one, and can leave its number in. */
export const byCertificateNumber: Step = async (listing, services) => {
  const {certificateId: id, livingAreaM2, communeCodes} = listing;
  const certificate =
    id &&
    (services.atlas.certificate(id) ?? (await fetchCertificate(id, services)));
  if (!certificate) {
    return undefined;
  }
  const {livingAreaM2: value, dwellingType, plotRef} = certificate;
  const hasAreas = livingAreaM2 && value && dwellingType !== 'building';
  const isOtherSize =
    hasAreas &&
    Math.abs(value - livingAreaM2) > livingAreaM2 * TOLERANCE.areaShare;
  // A listing may name the nearest city, so the town counts only when the area cannot.
  const isOtherTown =
    !hasAreas &&
    plotRef &&
    communeCodes.length > 0 &&
    !communeCodes.includes(splitRef(plotRef).communeCode);

  const numbered = await openCertificate(
    certificate,
    {
      reasons: [{kind: 'certificateId', id}],
      differences: isOtherSize ? [{kind: 'livingArea', value}] : [],
    },
    services.atlas,
  );
  if (!isOtherSize && !isOtherTown) {
    return numbered;
  }
  const {offers = []} = await secondOpinion(listing, services);
  return inDoubt(offers, numbered.offers ?? []);
};
