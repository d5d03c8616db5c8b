/** Well-known places, each chosen because a source is sure to have something there. */
export const LANDMARKS = {
  /** A block of flats with a sale and certificates, under a local plan. */
  home: {
    address: '8 Avenue de Saint-Ouen 75018 Paris',
    cadastralRef: '75118000AO0018',
    communeCode: '75118',
    point: {lat: 48.887735, lon: 2.325843},
  },
  /** Cornillon-Confoux. */
  townWithPools: '13029',
  /** Arles, with its prevention plans and disaster orders. */
  townAtRisk: '13004',
  /** Lille. */
  clay: {communeCode: '59350', point: {lat: 50.63, lon: 3.07}},
  /** The Seine at the Pont de l’Alma. */
  floodPlain: {lat: 48.8635, lon: 2.3018},
  /** Caen, above its quarries. */
  nearCavities: {lat: 49.1829, lon: -0.3707},
  /** Feyzin, in Lyon’s chemical valley. */
  nearIndustry: {lat: 45.672, lon: 4.845},
  /** Gap-Tallard. */
  runway: {lat: 44.4538, lon: 6.0366},
};

export type Landmarks = typeof LANDMARKS;
