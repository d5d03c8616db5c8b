import type {Rating} from '@lopin/domain/energy';
import {
  isNarrowed,
  type SearchFilters,
  type SearchRequest,
} from '@lopin/domain/search';
import {joined} from '@lopin/domain/wording/parts';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../i18n/useLanguage';

/** Puts a search into words. */
export const useSearchSummary = () => {
  const {t} = useTranslation('search');
  const format = useFormat();

  const ratings = (from?: Rating | null, to?: Rating | null) => {
    const [min, max] = [from ?? 'A', to ?? 'G'];
    return min === max ? min : t('certificate.range', {min, max});
  };

  const where = ({labels, ...search}: SearchRequest) => {
    if (search.areaMode === 'municipalities') {
      const codes = search.communeCodes ?? [];
      return codes.map(code => labels?.[code] ?? code).join(', ');
    }
    const trip = t(`summary.${search.travelMode ?? 'drive'}`, {
      reach:
        search.areaMode === 'isochrone'
          ? format.quantity(search.minutes ?? 0, 'min')
          : format.quantity(search.distanceKm ?? 0, 'km'),
    });
    const origin = labels?.origin;
    return origin ? t('summary.from', {trip, origin}) : trip;
  };

  const area = ({areaMin, areaMax}: SearchFilters) => {
    if (areaMax == null) {
      return areaMin && t('summary.areaMin', {area: format.area(areaMin)});
    }
    const max = format.area(areaMax);
    return areaMin
      ? t('certificate.range', {min: format.number(areaMin), max})
      : t('summary.areaMax', {area: max});
  };

  const what = ({filters}: SearchRequest) => {
    const {dwellingType, issuedWithinMonths, unbuiltAreaMin} = filters;
    const {hasBuilding, hasPool, zoneTypes} = filters;
    const phrases = joined(
      dwellingType && t(`dwellings.${dwellingType}`),
      ...(['energy', 'ghg'] as const).map(scale => {
        const ends = [filters[`${scale}Min`], filters[`${scale}Max`]] as const;
        return (
          isNarrowed(...ends) &&
          t(`summary.${scale}`, {range: ratings(...ends)})
        );
      }),
      issuedWithinMonths && t('summary.issued', {count: issuedWithinMonths}),
      area(filters),
      unbuiltAreaMin &&
        t('summary.unbuilt', {area: format.area(unbuiltAreaMin)}),
      hasBuilding != null &&
        t(hasBuilding ? 'summary.withBuilding' : 'summary.withoutBuilding'),
      hasPool != null &&
        t(hasPool ? 'summary.withPool' : 'summary.withoutPool'),
      zoneTypes?.length && t('summary.zone', {types: zoneTypes.join(', ')}),
    );
    return phrases || t('summary.noFilter');
  };

  return {where, what, ratings};
};
