import type {Api} from '../../server/http/createApi';
import type {Services} from '../../server/services';
import type {DevContext} from '../startStack';

export const searchStandInRoutes = (
  _app: Api,
  _services: Services,
  _context: DevContext,
) => {};
