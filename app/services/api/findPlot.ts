import type {Point} from '@lopin/domain/geo';
import type {Plot} from '@lopin/domain/plot';
import type {Sheet} from '@lopin/domain/sheet';
import type {AxiosInstance} from 'axios';
import type {AppThunk} from '../../redux/store';
import {toFailure} from './failure';

export type PlotTarget =
  {point: Point} | {addressId: string} | {cadastralRef: string};

const ask = async (
  http: AxiosInstance,
  target: PlotTarget,
  signal: AbortSignal,
) => {
  const get = async <Answer>(url: string, params?: object) =>
    (await http.get<Answer>(url, {params, signal})).data;
  if ('point' in target) {
    return get<Plot>('/plots/at', target.point);
  }
  return 'addressId' in target
    ? get<Plot>(
        `/places/addresses/${encodeURIComponent(target.addressId)}/plot`,
      )
    : (await get<Sheet>(`/plots/${target.cadastralRef}/sheet`)).plot;
};

// The server waits a while each time, so this outlasts the download of a large city.
const TRIES_WHILE_LOADING = 3;

/** No two taps are alike, so this keeps out of the query cache. Rejects with an ApiFailure. */
export const findPlot =
  (target: PlotTarget, signal: AbortSignal): AppThunk<Promise<Plot>> =>
  async (_dispatch, _getState, {http}) => {
    for (let tries = 1; ; tries++) {
      try {
        return await ask(http, target, signal);
      } catch (error) {
        const failure = toFailure(error);
        if (failure.code !== 'still_loading' || tries === TRIES_WHILE_LOADING) {
          throw failure;
        }
      }
    }
  };
