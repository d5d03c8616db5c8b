import {FORMATS} from '../format';
import type {Language} from '../language';
import type {Plot} from '../plot';
import {present, type Fact} from './parts';
import {IDENTITY_TEXT} from './text/identity';

const MAX_OTHER_ADDRESSES = 3;

/** Hectares, ares and centiares, as a deed writes an area. */
const deedArea = (areaM2: number) => {
  const digits = String(Math.round(areaM2)).padStart(5, '0');
  return `${digits.slice(0, -4)} ha ${digits.slice(-4, -2)} a ${digits.slice(-2)} ca`;
};

export const wordArea = (
  {areaM2, areaIsMeasured}: Plot,
  language: Language,
): Fact => {
  const text = IDENTITY_TEXT[language];
  return {
    label: areaIsMeasured ? text.measuredArea : text.registeredArea,
    value: FORMATS[language].area(areaM2),
    detail: deedArea(areaM2),
  };
};

const wordAddress = ({addresses}: Plot, language: Language): Fact => {
  const text = IDENTITY_TEXT[language];
  const [first, ...others] = addresses ?? [];
  const listed = others.slice(0, MAX_OTHER_ADDRESSES).map(({street}) => street);
  return {
    label: text.address,
    value: first?.label ?? (addresses ? text.noAddress : text.addressUnknown),
    detail: listed.length
      ? text.alsoAt(listed.join(', '), others.length - listed.length)
      : undefined,
  };
};

export const wordIdentity = (plot: Plot, language: Language) => {
  const text = IDENTITY_TEXT[language];
  const format = FORMATS[language];
  const {areaM2, builtAreaM2, buildingCount, poolCount} = plot;
  const builtShare = (builtAreaM2 ?? 0) / areaM2;
  const countOr = (count: number, none: string) =>
    count > 0 ? format.number(count) : none;

  return {
    reference: {label: text.reference, value: plot.cadastralRef},
    facts: present<Fact>(
      wordArea(plot, language),
      wordAddress(plot, language),
      {
        label: text.municipality,
        value: plot.communeName,
        detail: text.inseeCode(plot.communeCode),
      },
      {
        label: text.buildings,
        value:
          buildingCount === null
            ? text.notPublished
            : countOr(buildingCount, text.noBuilding),
      },
      !!builtAreaM2 && {
        label: text.footprint,
        value: format.area(builtAreaM2),
        // A building that straddles a boundary can outsize its plot.
        detail:
          builtShare >= 0.01 && builtShare <= 1
            ? text.ofThePlot(format.percent(builtShare))
            : undefined,
      },
      {label: text.pools, value: countOr(poolCount, text.noPool)},
    ),
    notes: present(plot.areaIsMeasured && text.measuredNote),
  };
};
