import type {LinkMethod} from '@lopin/domain/energy';
import {foldText} from '@lopin/domain/text';
import type {SourceCertificate} from '../../sources/certificateRow';

/** Neither numbered nor linked yet. */
export const toCertificateRow = (source: SourceCertificate) => {
  const banId = source.hasHouseNumber ? source.addressId : null;
  // Where the provider matched only the street, the assessor's own words keep the number.
  const address = banId
    ? source.address
    : (source.typedAddress ?? source.address);
  return {
    id: 0,
    replaces: source.replacesId === source.id ? null : source.replacesId,
    number: source.id,
    plot_id: null as number | null,
    link_method: null as LinkMethod | null,
    is_superseded: 0,
    is_replaced: 0,
    energy_class: source.energyClass,
    ghg_class: source.ghgClass,
    dwelling_type: source.dwellingType,
    issued_at: source.issuedAt,
    expires_at: source.expiresAt,
    visited_at: source.visitedAt,
    living_area: source.livingAreaM2,
    consumption: source.consumptionKwhM2Year,
    emissions: source.emissionsKgCo2M2Year,
    heating_energy: source.heatingEnergy,
    yearly_cost: source.yearlyCostEur,
    address_key:
      banId ??
      foldText(address ?? '')
        .match(/[a-z0-9]+/g)
        ?.join(' ') ??
      source.id,
    address,
    ban_id: banId,
    lat: source.point?.lat ?? null,
    lon: source.point?.lon ?? null,
  };
};

export type CertificateRow = ReturnType<typeof toCertificateRow>;

// Numbers are given in sequence, so they order the certificates of one day.
const isNewer = (one: CertificateRow, other: CertificateRow) =>
  one.issued_at === other.issued_at
    ? one.number > other.number
    : one.issued_at > other.issued_at;

/** Newest first, and once each: a page read across an update can repeat a certificate. */
export const numberCertificates = (rows: CertificateRow[], firstId: number) => {
  const replaced = new Set(rows.map(({replaces}) => replaces));
  return [...new Map(rows.map(row => [row.number, row])).values()]
    .sort((one, other) => (isNewer(one, other) ? -1 : 1))
    .map((row, index) =>
      Object.assign(row, {
        id: firstId + index,
        is_replaced: Number(replaced.has(row.number)),
      }),
    );
};
