import {selectUser} from '../redux/accountSlice';
import {useAppSelector} from '../redux/hooks';
import {accountApi} from '../services/api/accountApi';

/** Query options for what another phone or a store may change at any time. */
export const useWhileSignedIn = () => ({
  skip: useAppSelector(state => selectUser(state) === null),
  refetchOnFocus: true,
  refetchOnMountOrArgChange: true,
});

/** The stored user at once, while the server is asked for news. Null for a guest. */
export const useUser = () => {
  accountApi.useMeQuery(undefined, useWhileSignedIn());
  return useAppSelector(selectUser);
};
