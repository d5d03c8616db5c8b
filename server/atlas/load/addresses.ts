import type {Point} from '@lopin/domain/geo';
import {
  declaredPlots,
  linkHouseNumber,
  storedPlots,
  type Link,
  type PlotFinder,
} from '../linking';
import {refreshSearchIndex} from '../searchIndex';
import {CERTIFICATE_INPUTS, linkCertificates} from './certificates';
import {refuseIfEmptied, type Job, type Write} from './job';

type AddressRow = Point & {
  ban_id: string;
  street: string;
  label: string;
  declared_refs: string;
};

/** Links addresses to plots, and the stored certificates to both. */
export const joinAddresses = async (
  job: Job,
  addresses: AddressRow[],
  plots: PlotFinder,
): Promise<Write> => {
  const links = new Map<string, Link | null>();
  const plotIds = new Map<string, number[]>();
  await job.each(addresses, address => {
    const declared = declaredPlots(plots, JSON.parse(address.declared_refs));
    const link = linkHouseNumber(plots, address, declared);
    links.set(address.ban_id, link);
    plotIds.set(
      address.ban_id,
      link && declared.length === 0
        ? [link.plot_id]
        : declared.map(({id}) => id),
    );
  });

  // A plot is titled by its first address, so approximate ones go last.
  const rank = ({ban_id}: AddressRow) =>
    Number(links.get(ban_id)?.link_method === 'nearest');
  const rows = addresses
    .sort(
      (one, other) =>
        rank(one) - rank(other) || (one.ban_id < other.ban_id ? -1 : 1),
    )
    .map((address, index) => ({
      ...address,
      id: job.firstId + index,
      plot_id: null,
      link_method: null,
      ...links.get(address.ban_id),
    }));
  const pairs = rows.flatMap(({id, ban_id}) =>
    plotIds.get(ban_id)!.map(plot_id => ({plot_id, address_id: id})),
  );
  const certificates = await linkCertificates(
    job,
    job.tables.read('certificates'),
    {
      plots,
      linkOfAddress: banId => links.get(banId),
    },
  );

  return () => {
    job.tables.replace('addresses', rows);
    job.tables.replace('plot_addresses', pairs);
    job.tables.replace('certificates', certificates);
  };
};

export const loadAddresses = async (job: Job) => {
  const {db, communeCode} = job;
  const addresses = await job.download(
    job.sources.addresses.ofMunicipality(communeCode, job.callOptions),
    ({id, street, label, point, declaredPlotRefs}): AddressRow => ({
      ban_id: id,
      street,
      label,
      lat: point.lat,
      lon: point.lon,
      declared_refs: JSON.stringify(declaredPlotRefs),
    }),
  );
  const held = job.atlas.storedPart(communeCode, 'addresses');
  refuseIfEmptied('addresses', addresses, held?.rowCount);

  await job.commit(CERTIFICATE_INPUTS, async () => {
    const write = await joinAddresses(
      job,
      addresses,
      storedPlots(db, communeCode),
    );
    return () => {
      write();
      job.markLoaded('addresses', {
        editionDate: null,
        rowCount: addresses.length,
      });
      refreshSearchIndex(db, communeCode);
    };
  });
};
