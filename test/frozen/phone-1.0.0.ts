// What release 1.0.0 leaves on a phone. Never edit it: add a migration instead.

const plotRef = '81901000AB0012';
const userId = '0b0c5a52-6d0e-4a55-9d3c-1f2a3b4c5d6e';
const point = {lat: 44.0003, lon: 2.0003};
const period = {from: '2022-01-07', to: '2026-06-30'};

// prettier-ignore
const plot = {
  cadastralRef: plotRef, communeCode: '81901', communeName: 'Valcérou',
  areaM2: 532, areaIsMeasured: false, centroid: point,
  geometry: {type: 'Polygon', coordinates: [[[2, 44], [2.001, 44], [2, 44.001], [2, 44]]]},
  buildingCount: 1, builtAreaM2: 90, poolCount: 1,
  addresses: [{street: '3 Rue Haute', label: '3 Rue Haute 81900 Valcérou', point}],
  editionDate: '2026-10-01', fetchedAt: '2026-12-01T10:00:00.000Z',
};

// prettier-ignore
const ok = (data: object) => ({
  status: 'ok', data,
  source: {name: 'Source', url: 'https://example.com', date: '2026-10-01', dateKind: 'edition'},
});

// prettier-ignore
const sections = {
  identity: ok(plot),
  sales: ok({
    items: [{
      plotRef, date: '2025-03-14', price: 300000, nature: 'sale', propertyType: 'house',
      units: [{type: 'house', count: 1}], plotCount: 1, builtAreaM2: 120, rooms: 5,
      pricePerM2: 2500, landAreaM2: 532, landPricePerM2: null,
    }],
    period, isProvisional: false,
    neighbourhood: [{
      propertyType: 'house', count: 12, radiusM: 500, period,
      lowerQuartile: 2100, median: 2400, upperQuartile: 2800,
    }],
  }),
  energy: ok({
    items: [{
      id: '2481E0000001A', plotRef, energyClass: 'D', ghgClass: 'B',
      consumptionKwhM2Year: 200, emissionsKgCo2M2Year: 8, issuedAt: '2024-05-02',
      visitedAt: null, expiresAt: '2034-05-01', dwellingType: 'house', livingAreaM2: 120,
      heatingEnergy: 'gas', yearlyCostEur: 1900, address: '3 Rue Haute', linkMethod: 'declared',
    }],
  }),
  risks: ok({
    items: [{plotRef, kind: 'natural', code: 'clay', label: 'Argiles', level: 'low', scope: 'plot'}],
    isMunicipalityOnly: false,
  }),
  noise: ok({plotRef, zone: 'C', airport: 'Valcérou', orderDate: '2019-04-02', orderUrl: null}),
  planning: ok({
    items: [{
      plotRef, zoneCode: 'UB', zoneType: 'U', sourceType: 'U', description: null, share: 1,
      documentType: 'PLU', documentDate: '2023-02-01', regulationUrl: null,
    }],
  }),
  geohazard: ok({
    plotRef, clayShrinkSwell: 'low', radonClass: 1, seismicZone: 1, floodZone: true,
    floodFrequency: 'rare', cavityNearby: true,
    cavities: [{name: 'Grotte', distanceM: 210, url: null, type: 'naturelle'}],
    sevesoSites: [{name: 'Dépôt', distanceM: 2400, url: null, tier: 'lower'}],
    pollutedSites: [{name: null, distanceM: null, url: null, kind: 'formerActivity'}],
    preventionPlans: [{name: 'PPRI', kind: 'natural'}],
    disasters: [{label: 'Inondations', date: '2003-12-03'}],
    failed: [],
  }),
  planningDetail: ok({
    items: [{kind: 'easement', code: 'AC1', subCode: null, label: 'Église', documentUrl: null}],
    failed: [],
  }),
};

/** By key. Each was stored as `{"version": 0, "value": …}`. */
// prettier-ignore
export const RECORDS = {
  'lopin/tokens/': {accessToken: 'access', refreshToken: 'refresh'},
  'lopin/preferences/': {
    language: 'fr', layers: ['registry', 'energy', 'risks', 'planning'],
    mapType: 'aerial', tileRevision: 7,
  },
  'lopin/consent/': {record: {analytics: true, decidedAt: '2027-01-02T09:00:00.000Z'}},
  'lopin/account/': {
    user: {
      id: userId, authSubject: 'first@example.com', createdAt: '2027-01-02T09:01:00.000Z',
      plan: 'pro', proUntil: '2027-02-02T09:05:00.000Z', passUntil: null,
      consent: {analytics: true, decidedAt: '2027-01-02T09:00:00.000Z'},
    },
    clockLeadMs: 3600000,
  },
  'lopin/saved/': {
    plots: [{
      id: '7c9e6679-7425-40de-944b-e07fc1f90ae7', userId, plotRef,
      note: 'Visite à 10 h\n🏡', savedAt: '2027-01-03T09:00:00.000Z',
    }],
    searches: [{
      id: '16fd2706-8baf-433b-82eb-8c7fada847da', userId, name: 'Jardins',
      createdAt: '2027-01-04T09:00:00.000Z', areaMode: 'isochrone', communeCodes: ['81901'],
      origin: point, minutes: 60, travelMode: 'bike', distanceKm: 50, sort: 'distance',
      labels: {origin: '3 Rue Haute', 81901: 'Valcérou'},
      filters: {
        energyMin: 'A', energyMax: 'G', ghgMin: 'B', ghgMax: null, dwellingType: 'house',
        issuedWithinMonths: 120, areaMin: 0, areaMax: 1200.5, unbuiltAreaMin: 300,
        hasBuilding: true, hasPool: false, zoneTypes: ['U', 'AU', 'A', 'N'],
      },
    }],
  },
  'lopin/recent/': {items: [{plot, viewedAt: '2027-01-05T09:00:00.000Z'}]},
  'lopin/sheet/81901000AB0012': {sheet: {plot, sections}, fetchedAt: '2027-01-05T09:00:00.000Z'},
};
