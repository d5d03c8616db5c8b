import {energyCertSchema, type EnergyCert} from '@lopin/domain/energy';
import type {Point} from '@lopin/domain/geo';
import {toDay} from '@lopin/domain/wire';
import {idRangeOf, plotIdOf, refOfPlotId, type IdRange} from '../ids';
import {
  linkHouseNumber,
  storedPlots,
  type Link,
  type PlotFinder,
} from '../linking';
import type {Part} from '../parts';
import {pointOrNull} from '../read/certificates';
import {refreshSearchIndex} from '../searchIndex';
import {
  numberCertificates,
  toCertificateRow,
  type CertificateRow,
} from './certificateRows';
import {refuseIfEmptied, type Job} from './job';

/** What a certificate's link is worked out from. */
export const CERTIFICATE_INPUTS: Part[] = [
  'plots',
  'addresses',
  'certificates',
];

type Ground = {
  plots: PlotFinder;
  linkOfAddress: (banId: string) => Link | null | undefined;
};

type PlacementRow = Pick<
  CertificateRow,
  'address_key' | 'ban_id' | 'lat' | 'lon'
>;

/** The geocoder's definite answer for an address; null when it knows no such house number. */
export type Placement = {
  addressKey: string;
  match: {addressId: string; point: Point} | null;
};

const storedGround = ({db, communeCode}: Job): Ground => {
  const link = db.prepare<IdRange & {banId: string}, Link>(
    `SELECT plot_id, link_method FROM addresses
     WHERE ban_id = :banId AND plot_id BETWEEN :first AND :last`,
  );
  const range = idRangeOf(communeCode);
  return {
    plots: storedPlots(db, communeCode),
    linkOfAddress: banId => link.get({banId, ...range}),
  };
};

const storedPlacements = ({db, communeCode}: Job) =>
  db
    .prepare<[string], PlacementRow>(
      'SELECT * FROM placements WHERE commune = ?',
    )
    .all(communeCode);

const linkPlace = (ground: Ground, {ban_id, lat, lon}: PlacementRow) => {
  if (ban_id === null) {
    return null;
  }
  const point = pointOrNull(lat, lon);
  return (
    ground.linkOfAddress(ban_id) ??
    (point && linkHouseNumber(ground.plots, point))
  );
};

/** Sets the plot of each row, given newest first, and whether a newer one supersedes it. */
export const linkCertificates = async (
  job: Job,
  rows: CertificateRow[],
  ground: Ground,
  placements = storedPlacements(job),
): Promise<CertificateRow[]> => {
  const placed = new Map(placements.map(row => [row.address_key, row]));
  const links = new Map<string, Link | null>();
  const ratedHouses = new Set<string>();
  await job.each(rows, row => {
    const key = row.address_key;
    const placement = placed.get(key);
    const link =
      links.get(key) ??
      linkPlace(ground, row) ??
      (placement ? linkPlace(ground, placement) : null);
    links.set(key, link);
    row.plot_id = link?.plot_id ?? null;
    row.link_method = link?.link_method ?? null;
    row.is_superseded = row.is_replaced;

    // Address ids start with a digit too. A street or a hamlet with no number has many houses.
    const house = placement?.ban_id ?? key;
    if (
      row.dwelling_type === 'house' &&
      !row.is_replaced &&
      /^\d/.test(house)
    ) {
      row.is_superseded = Number(ratedHouses.has(house));
      ratedHouses.add(house);
    }
  });
  return rows;
};

export const loadCertificates = async (job: Job) => {
  const {certificates} = job.sources;
  const editionDate = await certificates.editionDate(job.callOptions);
  const rows = numberCertificates(
    await job.download(
      certificates.ofMunicipality(job.communeCode, job.callOptions),
      toCertificateRow,
    ),
    job.firstId,
  );
  const held = job.atlas.storedPart(job.communeCode, 'certificates');
  refuseIfEmptied('certificates', rows, held?.rowCount);

  await job.commit(CERTIFICATE_INPUTS, async () => {
    await linkCertificates(job, rows, storedGround(job));
    return () => {
      job.tables.replace('certificates', rows);
      job.markLoaded('certificates', {editionDate, rowCount: rows.length});
      refreshSearchIndex(job.db, job.communeCode);
    };
  });
};

/** Stores the geocoder's answers, and links again only the certificates that they concern. */
export const placeCertificates = (job: Job, answers: Placement[]) => {
  const {db, communeCode} = job;
  const added = answers.map(({addressKey, match}) => ({
    commune: communeCode,
    address_key: addressKey,
    ban_id: match?.addressId ?? null,
    lat: match?.point.lat ?? null,
    lon: match?.point.lon ?? null,
  }));
  const houses = new Set(added.map(row => row.ban_id ?? row.address_key));

  return job.commit(CERTIFICATE_INPUTS, async () => {
    const placements = [...storedPlacements(job), ...added];
    const spellings = placements
      .filter(({ban_id}) => ban_id !== null && houses.has(ban_id))
      .map(({address_key}) => address_key);
    const rows = db
      .prepare<IdRange & {keys: string}, CertificateRow>(
        `SELECT * FROM certificates WHERE id BETWEEN :first AND :last
           AND address_key IN (SELECT value FROM json_each(:keys)) ORDER BY id`,
      )
      .all({
        ...idRangeOf(communeCode),
        keys: JSON.stringify([...houses, ...spellings]),
      });
    await linkCertificates(job, rows, storedGround(job), placements);
    const plotIds = new Set(rows.flatMap(({plot_id}) => plot_id ?? []));
    return () => {
      job.tables.put('placements', added);
      job.tables.put('certificates', rows);
      refreshSearchIndex(db, communeCode, [...plotIds].map(refOfPlotId));
      if (plotIds.size > 0) {
        job.markChanged('certificates');
      }
    };
  });
};

/** A plot's current certificates, from those in a circle that holds all its addresses. Stores nothing. */
export const fetchCertificatesOfPlot = async (
  job: Job,
  {plotRef, centre, radiusM}: {plotRef: string; centre: Point; radiusM: number},
): Promise<{items: EnergyCert[]; editionDate: string}> => {
  const {certificates} = job.sources;
  const [editionDate, around] = await Promise.all([
    certificates.editionDate(),
    certificates.around(centre, radiusM),
  ]);
  const own = around.filter(({addressId}) =>
    addressId?.startsWith(job.communeCode),
  );
  const byNumber = new Map(own.map(source => [source.id, source]));
  const rows = await linkCertificates(
    job,
    numberCertificates(own.map(toCertificateRow), 0),
    storedGround(job),
  );
  const [plotId, today] = [plotIdOf(plotRef), toDay(job.now())];
  const items = rows
    .filter(
      row =>
        row.plot_id === plotId && !row.is_superseded && row.expires_at >= today,
    )
    .map(({number, link_method: linkMethod}) =>
      energyCertSchema.parse({...byNumber.get(number), plotRef, linkMethod}),
    );
  return {items, editionDate};
};
