import type {EnergyCert} from '@lopin/domain/energy';
import type {GeohazardReport} from '@lopin/domain/geohazard';
import type {Plot} from '@lopin/domain/plot';
import type {Sale} from '@lopin/domain/sale';
import {buildSections} from '@lopin/domain/sectionState';
import type {Sections, SectionStatus, Sheet} from '@lopin/domain/sheet';

export const REF = '81901000AB0012';

export const aPlot = (changes: Partial<Plot> = {}): Plot => ({
  cadastralRef: REF,
  communeCode: '81901',
  communeName: 'Valcérou',
  areaM2: 532,
  areaIsMeasured: false,
  geometry: {
    type: 'Polygon',
    coordinates: [
      [
        [2, 44],
        [2.001, 44],
        [2, 44.001],
        [2, 44],
      ],
    ],
  },
  centroid: {lat: 44.0003, lon: 2.0003},
  buildingCount: 1,
  builtAreaM2: 90,
  poolCount: 0,
  addresses: [],
  editionDate: '2026-10-01',
  fetchedAt: '2026-12-01T10:00:00.000Z',
  ...changes,
});

export const aSection = (status: SectionStatus, data: any = null) => ({
  status,
  data,
  source: {
    name: 'Source',
    url: 'https://example.com',
    date: '2026-10-01',
    dateKind: 'edition' as const,
  },
});

/** Sections that are not given are `empty`. */
export const aSheet = (
  sections: Partial<Sections> = {},
  plot = aPlot(),
): Sheet => ({
  plot,
  sections: {
    ...buildSections(() => aSection('empty')),
    identity: aSection('ok', plot),
    ...sections,
  },
});

export const aSale = (changes: Partial<Sale> = {}): Sale => ({
  plotRef: REF,
  date: '2025-03-14',
  price: 300_000,
  nature: 'sale',
  propertyType: 'house',
  units: [{type: 'house', count: 1}],
  plotCount: 1,
  builtAreaM2: null,
  rooms: null,
  pricePerM2: null,
  landAreaM2: null,
  landPricePerM2: null,
  ...changes,
});

export const aCertificate = (
  changes: Partial<EnergyCert> = {},
): EnergyCert => ({
  id: '2481E0000001A',
  plotRef: REF,
  energyClass: 'D',
  ghgClass: 'B',
  consumptionKwhM2Year: 200,
  emissionsKgCo2M2Year: 8,
  issuedAt: '2024-05-02',
  visitedAt: null,
  expiresAt: '2034-05-01',
  dwellingType: 'flat',
  livingAreaM2: 50,
  heatingEnergy: 'gas',
  yearlyCostEur: null,
  address: null,
  linkMethod: 'declared',
  ...changes,
});

export const aGeohazardReport = (
  changes: Partial<GeohazardReport> = {},
): GeohazardReport => ({
  plotRef: REF,
  clayShrinkSwell: 'low',
  radonClass: 1,
  seismicZone: 1,
  floodZone: false,
  floodFrequency: null,
  cavityNearby: false,
  cavities: [],
  sevesoSites: [],
  pollutedSites: [],
  preventionPlans: [],
  disasters: [],
  failed: [],
  ...changes,
});
