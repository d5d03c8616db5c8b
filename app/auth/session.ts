import {tokensSchema, type Tokens} from '@lopin/domain/account';
import {isAxiosError, type AxiosInstance} from 'axios';
import {jwtDecode} from 'jwt-decode';
import {toFailure} from '../services/api/failure';
import type {Device} from '../services/device/Device';
import {storedRecord} from '../services/storage/records';

declare module 'axios' {
  interface AxiosRequestConfig {
    /** Sent without the user's token. */
    isAnonymous?: boolean;
    isRetry?: boolean;
  }
}

// Only the server's own refusal counts: a proxy or a hotspot can answer 401 too.
const isRefusal = (error: unknown) => toFailure(error).code === 'unauthorized';

const bearerOf = ({accessToken}: Tokens) => `Bearer ${accessToken}`;

/**
 * Keeps the tokens in secure storage and puts them on every request of `http`.
 * `onExpired` is called when the server refuses to renew them.
 */
export const openSession = async (
  {secureStorage, clock}: Pick<Device, 'secureStorage' | 'clock'>,
  http: AxiosInstance,
  onExpired: () => void,
) => {
  const record = storedRecord(secureStorage, 'tokens', tokensSchema);
  let tokens = await record.read();
  let refreshing: Promise<void> | null = null;
  // To a clock that is ahead every token looks expired; the server's 401 then decides.
  let isClockAhead = false;

  const setTokens = (next: Tokens | null) => {
    tokens = next;
    return (next ? record.write(next) : record.remove()).catch(console.warn);
  };

  const renew = async (old: Tokens) => {
    const body = {refreshToken: old.refreshToken};
    const renewed = await http
      .post<Tokens>('/auth/refresh', body, {isAnonymous: true})
      .then(
        ({data}) => tokensSchema.parse(data),
        error => (isRefusal(error) ? null : Promise.reject(error)),
      );
    // The user may have signed out meanwhile.
    if (tokens === old) {
      isClockAhead = renewed !== null && hasExpired(renewed);
      await setTokens(renewed);
      if (!renewed) {
        onExpired();
      }
    }
  };
  const refresh = (old: Tokens) =>
    (refreshing ??= renew(old).finally(() => (refreshing = null)));

  const hasExpired = ({accessToken}: Tokens) => {
    try {
      return (jwtDecode(accessToken).exp ?? 0) * 1000 <= +clock.now();
    } catch {
      return true;
    }
  };

  http.interceptors.request.use(async request => {
    if (request.isAnonymous) {
      return request;
    }
    if (tokens && !request.isRetry && !isClockAhead && hasExpired(tokens)) {
      await refresh(tokens);
    }
    request.headers.Authorization = tokens && bearerOf(tokens);
    return request;
  });

  http.interceptors.response.use(null, async error => {
    const request =
      isAxiosError(error) && error.status === 401 ? error.config : undefined;
    const sentWith = request?.headers.Authorization;
    if (!sentWith || request.isRetry) {
      throw error;
    }
    // Another call may have renewed the tokens since this one left.
    if (tokens && sentWith === bearerOf(tokens)) {
      await refresh(tokens);
    }
    return http({...request, isRetry: true});
  });

  return {
    isOpen: () => tokens !== null,
    start: (first: Tokens) => setTokens(first),
    /** Works offline too; the server then lets the session lapse by itself. */
    end: () => {
      if (tokens) {
        const data = {refreshToken: tokens.refreshToken};
        http.delete('/auth/session', {data, isAnonymous: true}).catch(() => {});
      }
      return setTokens(null);
    },
  };
};

export type Session = Awaited<ReturnType<typeof openSession>>;
