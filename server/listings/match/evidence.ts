import {millisecondsInDay} from 'date-fns/constants';
import type {CertificateFigures} from './gather';
import {factorsSince, isSameWhole, type Comparison} from './finding';
import {
  BARE_LAND,
  EVIDENCE,
  MAX_SIDE_ELECTRICITY_SHARE,
  NEAR_BARE_LAND,
  TELLING_EMISSIONS_KG,
  TOLERANCE,
} from './thresholds';

const date: Comparison = ({certificateDate}, {certificate}) => {
  if (!certificateDate || !certificate) {
    return undefined;
  }
  const {issuedAt, visitedAt} = certificate;
  const gapMs = Math.abs(Date.parse(certificateDate) - Date.parse(issuedAt));
  const missed =
    gapMs <= TOLERANCE.days * millisecondsInDay
      ? EVIDENCE.sameWeek
      : EVIDENCE.otherDay;
  return {
    grade: [issuedAt, visitedAt].includes(certificateDate)
      ? EVIDENCE.sameDay
      : missed,
    reason: {kind: 'certificateDate', date: issuedAt},
  };
};

const gradeConsumption = (
  advertised: number,
  recorded: number,
  {issuedAt, heatingEnergy}: CertificateFigures,
) => {
  if (isSameWhole(advertised, recorded)) {
    return EVIDENCE.sameConsumption;
  }
  // Either side may have been worked out again under a later factor.
  const factors = factorsSince(issuedAt);
  const isElectric = heatingEnergy === 'electricity';
  const isConverted = factors.some(from =>
    factors.some(to => isSameWhole(advertised, (recorded * to) / from)),
  );
  if (isElectric && isConverted) {
    return EVIDENCE.convertedConsumption;
  }
  const largestFall =
    (1 - factors.at(-1)! / factors[0]!) *
    (isElectric ? 1 : MAX_SIDE_ELECTRICITY_SHARE);
  return advertised < recorded && advertised >= recorded * (1 - largestFall)
    ? EVIDENCE.lowerConsumption
    : EVIDENCE.otherConsumption;
};

const consumption: Comparison = ({consumptionKwhM2Year}, {certificate}) => {
  const value = certificate?.consumptionKwhM2Year;
  return consumptionKwhM2Year && value
    ? {
        grade: gradeConsumption(consumptionKwhM2Year, value, certificate),
        reason: {kind: 'consumption', value},
      }
    : undefined;
};

const gradeCost = (middle: number, recorded: number) => {
  const gap = Math.abs(middle - recorded);
  if (gap <= TOLERANCE.costEur / 2) {
    return EVIDENCE.sameCost;
  }
  if (gap <= Math.max(TOLERANCE.costEur, recorded * TOLERANCE.costShare)) {
    return EVIDENCE.closeCost;
  }
  return gap <= recorded * TOLERANCE.roundedCostShare
    ? EVIDENCE.roundedCost
    : EVIDENCE.otherCost;
};

const yearlyCost: Comparison = (facts, {certificate}) => {
  const {yearlyCostMinEur: min, yearlyCostMaxEur: max} = facts;
  const value = certificate?.yearlyCostEur;
  return min && max && value
    ? {
        grade: gradeCost((min + max) / 2, value),
        reason: {kind: 'yearlyCost', value},
      }
    : undefined;
};

const emissions: Comparison = ({emissionsKgCo2M2Year}, {certificate}) => {
  const value = certificate?.emissionsKgCo2M2Year;
  if (!emissionsKgCo2M2Year || !value) {
    return undefined;
  }
  const same =
    value < TELLING_EMISSIONS_KG
      ? EVIDENCE.sameLowEmissions
      : EVIDENCE.sameEmissions;
  return {
    grade: isSameWhole(emissionsKgCo2M2Year, value)
      ? same
      : EVIDENCE.otherEmissions,
    reason: {kind: 'emissions', value},
  };
};

const isRound = (areaM2: number) => areaM2 % TOLERANCE.roundLandM2 === 0;

const gradeGarden = (advertised: number, registered: number) => {
  if (isSameWhole(advertised, registered)) {
    return isRound(advertised) ? EVIDENCE.sameRoundLand : EVIDENCE.sameLand;
  }
  if (Math.abs(advertised - registered) <= advertised * TOLERANCE.landShare) {
    return isRound(advertised) ? EVIDENCE.roundedLand : EVIDENCE.smallerLand;
  }
  return registered < advertised ? EVIDENCE.smallerLand : EVIDENCE.largerLand;
};

const gradeBareLand = (advertised: number, registered: number) => {
  if (!isSameWhole(advertised, registered)) {
    return isRound(advertised) ? NEAR_BARE_LAND.round : NEAR_BARE_LAND.exact;
  }
  const {verdict, odds} = isRound(advertised)
    ? BARE_LAND.sameRoundArea
    : BARE_LAND.sameArea;
  return {verdict, odds: odds * 2 * TOLERANCE.landShare * advertised};
};

const landArea: Comparison = (facts, {certificate, plot}) => {
  // A flat's "land" is its garden or the whole building's.
  if (!facts.landAreaM2 || !plot || certificate?.dwellingType === 'flat') {
    return undefined;
  }
  const gradeLand = certificate ? gradeGarden : gradeBareLand;
  return {
    grade: gradeLand(facts.landAreaM2, plot.areaM2),
    reason: {kind: 'landArea', value: plot.areaM2},
  };
};

const pool: Comparison = ({hasPool}, {certificate, plot}) => {
  if (!hasPool || !plot || certificate?.dwellingType !== 'house') {
    return undefined;
  }
  return plot.poolCount > 0
    ? {grade: EVIDENCE.pool, reason: {kind: 'pool'}}
    : {grade: EVIDENCE.noPool};
};

/** What tells a record from those that look like it. */
export const EVIDENCES = [
  date,
  consumption,
  yearlyCost,
  emissions,
  landArea,
  pool,
];
