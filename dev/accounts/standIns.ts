import type {Api} from '../../server/http/createApi';
import type {Services} from '../../server/services';
import type {DevContext} from '../startStack';

export const createAccountStandIns = (_context: DevContext) => ({
  mailer: {send: async () => {}},
  storeVerifiers: {},
  addRoutes: (_app: Api, _services: Services) => {},
});
