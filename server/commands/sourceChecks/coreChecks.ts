import {differenceInDays} from 'date-fns/differenceInDays';
import {readFrenchTowns} from '../../places/frenchTowns';
import {collect, type Batch, type Batches} from '../../sources/batches';
import {CERTIFICATE_FIELDS} from '../../sources/certificateRow';
import {CERTIFICATE_DATASETS} from '../../sources/certificates';
import type {CoreSources} from '../../sources/coreSources';
import type {Landmarks} from './landmarks';
import {distinct, someOf, type Checks} from './runChecks';

const MAX_SKIPPED_SHARE = 0.01;
// More than one page of certificates, and a moment's worth of a sales file.
const SAMPLE_ROWS = 6000;
/** Twice each source's usual gap between editions, plus its usual delay. */
const MAX_AGE_DAYS = {cadastre: 215, sales: 480, certificates: 30};

const sampleOf = async <Item>(batches: Batches<Item>) => {
  const sample: Batch<Item> = {items: [], skipped: 0};
  for await (const {items, skipped} of batches) {
    sample.items.push(...items);
    sample.skipped += skipped;
    if (sample.items.length + sample.skipped >= SAMPLE_ROWS) {
      break;
    }
  }
  return sample;
};

const readable = ({items, skipped}: Batch<unknown>) => ({
  holds: items.length > 0 && skipped <= items.length * MAX_SKIPPED_SHARE,
  seen: `${items.length} read, ${skipped} skipped`,
});

/** Several checks may look at one download. */
const once = <Value>(load: () => Promise<Value>) => {
  let loading: Promise<Value> | undefined;
  return () => (loading ??= load());
};

export const coreChecks = (
  sources: CoreSources,
  {home, townWithPools}: Landmarks,
  now: Date,
): Checks => {
  const {cadastre, geocoder, salesFiles, certificates} = sources;
  const boundaries = once(() => sources.boundaries.latest(now));
  const edition = once(() => cadastre.latestEdition());
  const addresses = once(() =>
    collect(sources.addresses.ofMunicipality(home.communeCode)),
  );
  const files = once(() => salesFiles.list());
  const saleRows = once(async () => {
    const newest = (await files()).at(-1);
    return newest
      ? sampleOf(salesFiles.rowsOf(newest))
      : {items: [], skipped: 0};
  });
  const ratings = once(() =>
    sampleOf(certificates.ofMunicipality(home.communeCode)),
  );
  const recent = (day: string, maxAgeDays: number) => ({
    holds: differenceInDays(now, day) <= maxAgeDays,
    seen: day,
  });

  return {
    boundaries: {
      'outlines are readable': async () => readable(await boundaries()),
      'the packaged list of municipalities knows every code': async () => {
        const known = new Set(readFrenchTowns().map(({code}) => code));
        const {year, items} = await boundaries();
        const unknown = items
          .map(({code}) => code)
          .filter(code => !known.has(code));
        return {
          holds: unknown.length === 0,
          seen: `edition ${year}; unknown: ${distinct(unknown.slice(0, 8))}`,
        };
      },
    },

    cadastre: {
      'the latest edition is recent': async () =>
        recent(await edition(), MAX_AGE_DAYS.cadastre),
      ...Object.fromEntries(
        (['plots', 'buildings', 'pools'] as const).map(layer => [
          `${layer} are readable`,
          async () =>
            readable(
              await collect<unknown>(
                cadastre[layer](townWithPools, await edition()),
              ),
            ),
        ]),
      ),
      'a missing file is a 404': async () => {
        const {items} = await collect(cadastre.pools('01000', await edition()));
        return {holds: items.length === 0, seen: `${items.length} pools`};
      },
    },

    addresses: {
      'the file is readable': async () => readable(await addresses()),
    },

    geocoder: {
      'a known address is found first': async () => {
        const [hit] = await geocoder.search({text: home.address});
        return {
          holds: hit?.type === 'housenumber' && hit.label === home.address,
          seen: hit?.label ?? 'nothing',
        };
      },
      'an id with a suffix is the same as in the address file': async () => {
        const {items} = await addresses();
        const address = items.find(({id}) => /_b(is)?$/.test(id)) ?? items[0];
        const [hit] = await geocoder.search({text: address?.label ?? ''});
        return {
          holds: !!hit && hit.id === address?.id,
          seen: distinct([hit?.id, address?.id]),
        };
      },
    },

    salesFiles: {
      'the periods follow each other': async () => {
        const listed = await files();
        const gaps = listed.filter(({period}, index) => {
          const before = listed[index - 1]?.period;
          return before && differenceInDays(period.from, before.to) > 1;
        });
        return {
          holds: listed.length > 0 && gaps.length === 0,
          seen: distinct(listed.map(({name}) => name)),
        };
      },
      'the last period is recent': async () =>
        recent((await files()).at(-1)?.period.to ?? 'none', MAX_AGE_DAYS.sales),
      'the first rows are readable': async () => readable(await saleRows()),
      'every kind of deed is recognised': async () => {
        const natures = (await saleRows()).items.map(({nature}) => nature);
        return {holds: !natures.includes('other'), seen: distinct(natures)};
      },
    },

    salesApi: {
      'a known section has sales': async () => {
        const rows = await sources.salesApi.sectionOf(home.cadastralRef);
        const dates = rows.map(({date}) => date).sort();
        return {
          holds: rows.length > 0,
          seen: `${rows.length} rows, the newest of ${dates.at(-1) ?? 'no date'}`,
        };
      },
    },

    certificates: {
      'the data is recent': async () =>
        recent(await certificates.editionDate(), MAX_AGE_DAYS.certificates),
      ...Object.fromEntries(
        CERTIFICATE_DATASETS.map(dataset => [
          `${dataset} has every column that we read`,
          async () => {
            const {fields} = await certificates.describe(dataset);
            const missing = CERTIFICATE_FIELDS.filter(
              field => !fields.includes(field),
            );
            return {
              holds: missing.length === 0,
              seen: `missing: ${distinct(missing)}`,
            };
          },
        ]),
      ),
      'the first pages are readable': async () => readable(await ratings()),
      'the municipality filter is applied': async () => {
        const codes = (await ratings()).items.map(row => row.communeCode ?? '');
        return {
          holds: codes.every(code => code === home.communeCode),
          seen: distinct(codes),
        };
      },
      'most address ids are in the address file': async () => {
        const known = new Set((await addresses()).items.map(({id}) => id));
        const {items} = await ratings();
        const joined = items.filter(({addressId}) =>
          known.has(addressId ?? ''),
        );
        return {
          holds: joined.length > items.length / 2,
          seen: `${joined.length} of ${items.length}`,
        };
      },
      'one found around a point is found by its number': async () => {
        const [near] = await certificates.around(home.point, 50);
        const again = near && (await certificates.byNumber(near.id));
        return someOf(again && again.id === near.id ? [again] : []);
      },
    },
  };
};
