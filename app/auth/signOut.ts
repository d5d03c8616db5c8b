import {signedOut} from '../redux/events';
import type {AppThunk} from '../redux/store';
import {api} from '../services/api/api';

/** Leaves nothing of the user on the phone. */
export const signOut =
  (): AppThunk =>
  (dispatch, getState, {device, session}) => {
    const isOnline = getState().api.config.online;
    // An answer still on its way would put the user's data back.
    [
      ...dispatch(api.util.getRunningQueriesThunk()),
      ...dispatch(api.util.getRunningMutationsThunk()),
    ].forEach(request => request.abort());
    session.end();
    device.sharing.forgetFiles().catch(console.warn);
    dispatch(signedOut());
    dispatch(api.util.resetApiState());
    // The reset forgets that too.
    if (!isOnline) {
      dispatch(api.internalActions.onOffline());
    }
  };
