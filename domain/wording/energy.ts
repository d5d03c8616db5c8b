import {
  RATINGS,
  type EnergyCert,
  type EnergyData,
  type Rating,
} from '../energy';
import {FORMATS} from '../format';
import type {Language} from '../language';
import {certificateUrl} from '../links';
import {ENERGY_COLORS, GHG_COLORS} from '../palette';
import {joined, present} from './parts';
import {ENERGY_TEXT} from './text/energy';

/** The day when electricity's primary energy factor fell to 1.7. */
const ELECTRICITY_REFORM = '2027-01-01';

const SCALES = [
  {scale: 'energy', field: 'energyClass', swatches: ENERGY_COLORS},
  {scale: 'ghg', field: 'ghgClass', swatches: GHG_COLORS},
] as const;

const figuresOf = (certificate: EnergyCert, language: Language) => {
  const text = ENERGY_TEXT[language];
  const figure = (value: number | null, unit: string) =>
    value === null ? undefined : FORMATS[language].quantity(value, unit);
  return joined(
    figure(certificate.consumptionKwhM2Year, text.consumptionUnit),
    figure(certificate.emissionsKgCo2M2Year, text.emissionsUnit),
  );
};

export const wordCertificate = (
  certificate: EnergyCert,
  language: Language,
) => {
  const text = ENERGY_TEXT[language];
  const {area, euros, shortDate} = FORMATS[language];
  const {id, dwellingType, livingAreaM2, heatingEnergy, yearlyCostEur} =
    certificate;
  const figures = figuresOf(certificate, language);
  const issued = text.issued(shortDate(certificate.issuedAt));
  const doubt = certificate.linkMethod === 'nearest' && text.approximate;
  return {
    title: present(
      dwellingType ? text.dwellings[dwellingType] : text.home,
      !!livingAreaM2 && area(livingAreaM2),
    ).join(', '),
    lines: present(
      figures,
      joined(
        heatingEnergy && text.heating[heatingEnergy],
        !!yearlyCostEur && text.yearlyCost(euros(yearlyCostEur)),
      ),
      joined(issued, text.validTo(shortDate(certificate.expiresAt))),
      certificate.address,
      doubt,
    ),
    /** For one certificate among many. */
    briefLines: present(figures, issued, doubt),
    link: {label: text.certificate(id), url: certificateUrl(id)},
  };
};

const mayRateBetter = ({heatingEnergy, issuedAt, energyClass}: EnergyCert) =>
  heatingEnergy === 'electricity' &&
  issuedAt < ELECTRICITY_REFORM &&
  energyClass !== 'A';

/** All but the certificates themselves, which are worded one by one as they are shown. */
export const wordEnergy = ({items}: EnergyData, language: Language) => {
  const text = ENERGY_TEXT[language];
  const isSpread = items.length > 1;
  return {
    intro: isSpread && text.spread(FORMATS[language].number(items.length)),
    ladders: SCALES.map(({scale, field, swatches}) => {
      const countOf = (rating: Rating) =>
        items.filter(item => item[field] === rating).length;
      const most = Math.max(1, ...RATINGS.map(countOf));
      return {
        title: text.scales[scale],
        isSpread,
        steps: RATINGS.map((rating, index) => ({
          rating,
          swatch: swatches[rating],
          count: countOf(rating),
          /** From 0 to 1: the official staircase for one certificate, a bar chart for several. */
          length: isSpread
            ? countOf(rating) / most
            : (index + 1) / RATINGS.length,
        })),
      };
    }),
    notes: present(
      items.some(mayRateBetter) && text.electricNote,
      items.some(({energyClass}) => energyClass >= 'E') && text.poorClassNote,
    ),
  };
};

export type Ladder = ReturnType<typeof wordEnergy>['ladders'][number];
