import type {Api} from '../http/createApi';
import type {Services} from '../services';

export const reportRoutes = (_app: Api, _services: Services): void => {};
