import type {Api} from '../../server/http/createApi';
import type {Services} from '../../server/services';
import type {DevContext} from '../startStack';

export const createListingStandIns = (_context: DevContext) => ({
  fetchListingPage: async () => null,
  addRoutes: (_app: Api, _services: Services) => {},
});
