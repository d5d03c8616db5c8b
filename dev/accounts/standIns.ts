import type {Api} from '../../server/http/createApi';
import type {Services} from '../../server/services';
import type {DevContext} from '../startStack';
import {createMailbox} from './mailbox';
import {passRoute} from './passRoute';
import {createStore} from './store';

export const createAccountStandIns = ({clock}: DevContext) => {
  const mailbox = createMailbox();
  const store = createStore(clock);
  return {
    mailer: mailbox.mailer,
    storeVerifiers: {apple: store.verifier, google: store.verifier},
    addRoutes: (app: Api, services: Services) => {
      mailbox.addRoutes(app);
      store.addRoutes(app);
      passRoute(app, services);
    },
  };
};
