import {RATINGS} from '@lopin/domain/energy';
import {distanceM} from '@lopin/domain/geo';
import {namesStreet} from '../../places/streets';
import {factorsSince, isSameWhole, type Comparison} from './finding';
import {NEARBY_RADIUS_M, RESEMBLANCE, TOLERANCE} from './thresholds';

const gradeArea = (advertised: number, recorded: number) => {
  const gap = Math.abs(advertised - recorded);
  if (!Number.isInteger(advertised) && gap < TOLERANCE.decimal) {
    return RESEMBLANCE.areaToTheDecimal;
  }
  if (isSameWhole(advertised, recorded)) {
    return gap <= TOLERANCE.wholeUnit / 2
      ? RESEMBLANCE.areaToTheMetre
      : RESEMBLANCE.areaCut;
  }
  return gap <= advertised * TOLERANCE.roundedAreaShare
    ? RESEMBLANCE.areaRounded
    : RESEMBLANCE.areaLoose;
};

const livingArea: Comparison = ({livingAreaM2}, {certificate}) => {
  const value = certificate?.livingAreaM2;
  return livingAreaM2 && value
    ? {
        grade: gradeArea(livingAreaM2, value),
        reason: {kind: 'livingArea', value},
      }
    : undefined;
};

const ratings: Comparison = (facts, {certificate}) => {
  if (!certificate || !(facts.energyClass || facts.ghgClass)) {
    return undefined;
  }
  const {energyClass, ghgClass, heatingEnergy, issuedAt} = certificate;
  const reason = {kind: 'ratings', energyClass, ghgClass} as const;
  const classesGained =
    RATINGS.indexOf(energyClass) -
    RATINGS.indexOf(facts.energyClass ?? energyClass);
  const isSameGhg = (facts.ghgClass ?? ghgClass) === ghgClass;
  if (isSameGhg && classesGained === 0) {
    return {grade: RESEMBLANCE.sameRatings, reason};
  }
  // An electric home can lose a class too, if the register was rewritten and the listing not.
  const [gains, rerated] =
    heatingEnergy === 'electricity'
      ? [[-1, 1, 2], RESEMBLANCE.reratedElectric]
      : [[1], RESEMBLANCE.reratedOther];
  const isRerated =
    isSameGhg &&
    gains.includes(classesGained) &&
    factorsSince(issuedAt).length > 1;
  return {grade: isRerated ? rerated : RESEMBLANCE.otherRatings, reason};
};

const propertyType: Comparison = (facts, {certificate, plot}) => {
  if (!certificate) {
    return plot?.buildingCount ? {grade: RESEMBLANCE.builtLand} : undefined;
  }
  const {dwellingType} = certificate;
  return facts.propertyType &&
    dwellingType &&
    facts.propertyType !== dwellingType
    ? {grade: RESEMBLANCE.otherType}
    : undefined;
};

const age: Comparison = (_facts, {certificate}) =>
  certificate?.isSuperseded ? {grade: RESEMBLANCE.superseded} : undefined;

const position: Comparison = ({pin}, {plot}) => {
  if (!pin || !plot) {
    return undefined;
  }
  const value = Math.round(distanceM(pin, plot));
  const blurM = (pin.radiusM ?? TOLERANCE.unstatedBlurM) + NEARBY_RADIUS_M;
  const beyond =
    value <= 2 * blurM ? RESEMBLANCE.nearBlur : RESEMBLANCE.beyondBlur;
  return {
    grade: value <= blurM ? RESEMBLANCE.withinBlur : beyond,
    reason: {kind: 'distance', value},
  };
};

const street: Comparison = ({address}, {certificate}) => {
  if (!address || !certificate?.address) {
    return undefined;
  }
  return namesStreet(address, certificate.address)
    ? {grade: RESEMBLANCE.onTheStreet, reason: {kind: 'street'}}
    : {grade: RESEMBLANCE.offTheStreet};
};

/** How much a record looks like the listing, on what many homes share. */
export const RESEMBLANCES = [
  livingArea,
  ratings,
  propertyType,
  age,
  street,
  position,
];
