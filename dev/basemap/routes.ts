import type {Api} from '../../server/http/createApi';
import type {DevContext} from '../startStack';

export const basemapRoutes = (_app: Api, _context: DevContext) => {};
