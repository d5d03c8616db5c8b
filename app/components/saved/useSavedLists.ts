import {useWhileSignedIn} from '../../auth/useUser';
import {useAppSelector} from '../../redux/hooks';
import {savedApi} from '../../services/api/savedApi';

/** The lists that the phone keeps, at once, while the server is asked for news. */
export const useSavedLists = () => {
  const options = useWhileSignedIn();
  const queries = [
    savedApi.useSavedPlotsQuery(undefined, options),
    savedApi.useSavedSearchesQuery(undefined, options),
  ];
  return {
    ...useAppSelector(state => state.saved),
    recent: useAppSelector(state => state.recent.items),
    isGuest: options.skip,
    isLoading: queries.some(query => query.isLoading),
    error: queries.find(query => query.isError)?.error,
    retry: () => queries.forEach(query => query.refetch()),
  };
};
