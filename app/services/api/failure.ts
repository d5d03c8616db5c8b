import {errorSchema} from '@lopin/domain/wire';
import {isAxiosError} from 'axios';

export type ApiFailure = {
  /** Null when no answer came. */
  status: number | null;
  /** The server's error code, or `unreachable` when it is not the server that answered. */
  code: string;
  field?: string;
  retryAfterS?: number;
};

export const toFailure = (error: unknown): ApiFailure => {
  const response = isAxiosError(error) ? error.response : undefined;
  const refusal = errorSchema.safeParse(response?.data).data?.error;
  return {
    status: response?.status ?? null,
    code: refusal?.code ?? 'unreachable',
    field: refusal?.field,
    retryAfterS: Number(response?.headers['retry-after']) || undefined,
  };
};

/** The code of a failed query or of a rejected `unwrap()`. */
export const failureCode = (error: unknown): string | undefined =>
  (error as Partial<ApiFailure> | undefined)?.code;
