// Every number that decides a match, with its reason.

/** Plots this close to an address or an exact point are offered with it. */
export const NEARBY_RADIUS_M = 50;
/** Each one must be loaded whole, so a wider place is asked to be narrowed. */
export const MAX_MUNICIPALITIES = 3;

/** A wrong sheet is the worst outcome, so opening one takes 99 chances in 100. */
export const MATCH_SHARE = 0.99;
/** Under this a plot is one of a crowd, and showing it would mislead. */
export const CANDIDATE_SHARE = 0.01;

/** The odds that the property is in no record of its municipality. */
export const UNRECORDED_ODDS = {
  /** One certificate in five is too recent, misfiled or under another town. */
  home: 0.25,
  /** Land is as often sold before its division, or as several plots. */
  land: 1,
};

export const TOLERANCE = {
  /** Certificates have run from 0.89 to 1.08 times the advertised area. */
  areaShare: 0.13,
  /** An area rounded to 5 m², or measured by another rule. */
  roundedAreaShare: 0.04,
  /** The register keeps one decimal of an area. */
  decimal: 0.095,
  /** A figure that was only rounded or cut to a whole number. */
  wholeUnit: 1,
  /** Listings also quote the day on which the certificate was filed or sent. */
  days: 7,
  /** The middle of a cost range has been within 0.5% of the estimate. */
  costShare: 0.005,
  /** Each end of the range adds up five amounts rounded to 10 €. */
  costEur: 10,
  /** A range that the agent rounded again. */
  roundedCostShare: 0.03,
  /** Land advertised as "about 600 m²". */
  landShare: 0.05,
  /** A land area that is a multiple of this was probably rounded. */
  roundLandM2: 10,
  /** The blur assumed for a pin whose site does not state one. */
  unstatedBlurM: 500,
};

/** Primary energy counted for each kWh of electricity, until each day. */
export const ELECTRICITY_FACTORS = [
  {until: '2026-01-01', factor: 2.3},
  {until: '2027-01-01', factor: 1.9},
  {until: '9999-12-31', factor: 1.7},
];
/** Without electric heating, at most this much of a home's energy is electricity. */
export const MAX_SIDE_ELECTRICITY_SHARE = 0.4;
/** A lower CO2 figure is shared by most electrically heated homes. */
export const TELLING_EMISSIONS_KG = 15;

/**
 * A match needs one finding that `identifies`, and none that `doubts` or `contradicts`.
 * One that `departs` has a common innocent cause. One that `doubts` may have, but
 * is also just what the twin house next door would show.
 */
export type Verdict =
  'identifies' | 'agrees' | 'departs' | 'doubts' | 'contradicts';
export type Grade = {verdict: Verdict; odds: number};
const grade = (verdict: Verdict, odds: number): Grade => ({verdict, odds});

/** What many homes share. Odds say how likely the right record is to show it, from 1 for the usual case. */
export const RESEMBLANCE = {
  /** A figure with decimals is one in dozens, yet often copied as it is. */
  areaToTheDecimal: grade('agrees', 8),
  areaToTheMetre: grade('agrees', 1),
  /** Fewer agents drop the decimals than round them. */
  areaCut: grade('agrees', 0.35),
  /** A minority of listings, spread over more values. */
  areaRounded: grade('agrees', 0.15),
  areaLoose: grade('departs', 0.04),
  sameRatings: grade('agrees', 1),
  /** A new electricity factor moves many electric homes up a class. */
  reratedElectric: grade('departs', 0.4),
  /** It moves few of the others. */
  reratedOther: grade('departs', 0.04),
  otherRatings: grade('contradicts', 0.005),
  /** Assessors and agents seldom disagree on house or flat. */
  otherType: grade('contradicts', 0.01),
  /** Listings quote the newest certificate, as a rule. */
  superseded: grade('departs', 0.2),
  withinBlur: grade('agrees', 1),
  /** Up to twice the blur, which is only an estimate. */
  nearBlur: grade('agrees', 0.15),
  /** Some pins sit on the agency or the town hall. */
  beyondBlur: grade('departs', 0.01),
  onTheStreet: grade('agrees', 1),
  /** Listings also name the better-known street round the corner. */
  offTheStreet: grade('departs', 0.01),
  /** Land for sale may hold a shed or a ruin. */
  builtLand: grade('departs', 0.05),
};

/** What tells lookalikes apart. Odds compare the right record with a lookalike. */
export const EVIDENCE = {
  /** Certificates are spread over some 1,400 working days. */
  sameDay: grade('identifies', 600),
  sameWeek: grade('doubts', 5),
  otherDay: grade('contradicts', 0.02),
  /** A class spans about 70 kWh. */
  sameConsumption: grade('identifies', 40),
  /** Several ratios are tried, so one fits by chance more often. */
  convertedConsumption: grade('identifies', 6),
  /** Lower by no more than a new electricity factor could explain. */
  lowerConsumption: grade('doubts', 0.5),
  otherConsumption: grade('contradicts', 0.03),
  /** Costs spread by a quarter either way among homes of one area and class. */
  sameCost: grade('identifies', 30),
  /** Ten roundings seldom all fall one way. */
  closeCost: grade('identifies', 10),
  roundedCost: grade('doubts', 1),
  otherCost: grade('contradicts', 0.03),
  /** Emissions mostly follow from consumption, so they add little. */
  sameEmissions: grade('agrees', 4),
  sameLowEmissions: grade('agrees', 1.5),
  otherEmissions: grade('contradicts', 0.05),
  /** Gardens spread over hundreds of square metres. */
  sameLand: grade('agrees', 100),
  /** A round figure is exact for one plot in ten, and rounded for the rest. */
  sameRoundLand: grade('agrees', 25),
  roundedLand: grade('agrees', 5),
  /** The property may span several plots. */
  smallerLand: grade('doubts', 0.25),
  largerLand: grade('contradicts', 0.05),
  pool: grade('agrees', 4),
  /** The plan lacks recent and above-ground pools. */
  noPool: grade('departs', 0.3),
};

/** Bare land has only its area, so its odds are per square metre of the range searched. */
export const BARE_LAND = {
  /** Most listings copy the registered area. */
  sameArea: grade('identifies', 0.7),
  /** A round figure may be exact, or only rounded. */
  sameRoundArea: grade('agrees', 0.2),
};
/** Any other plot in the range is as likely as chance when the figure is round, and unlikely otherwise. */
export const NEAR_BARE_LAND = {
  round: grade('agrees', 1),
  exact: grade('departs', 0.1),
};
