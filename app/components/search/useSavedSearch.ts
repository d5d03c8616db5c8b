import {proFeatureOfSearch, type SearchRequest} from '@lopin/domain/search';
import {useIsPro} from '../../auth/useIsPro';
import {useWithPro} from '../../common/useWithPro';
import {useAppNavigation} from '../../navigation/routes';
import {AREA_ICONS, TRAVEL_ICONS} from './icons';
import {useSearchSummary} from './useSearchSummary';

/** Describes a search in a list, and runs it: its results, or the paywall when it needs Pro. */
export const useSavedSearch = () => {
  const navigation = useAppNavigation();
  const summary = useSearchSummary();
  const isPro = useIsPro();
  const withPro = useWithPro();
  const lockOn = (search: SearchRequest) =>
    isPro ? null : proFeatureOfSearch(search);

  return {
    describe: (search: SearchRequest) => ({
      icon:
        search.areaMode === 'municipalities'
          ? AREA_ICONS.municipalities
          : TRAVEL_ICONS[search.travelMode ?? 'drive'],
      area: summary.where(search),
      filters: summary.what(search),
    }),
    isLocked: (search: SearchRequest) => lockOn(search) !== null,
    run: (request: SearchRequest, savedName?: string) =>
      withPro(lockOn(request), () =>
        navigation.navigate('Results', {request, savedName}),
      ),
  };
};
