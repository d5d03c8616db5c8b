type Details = {field?: string; retryAfterS?: number};

/** A refusal that the client is meant to read: `{error: {code, message}}`. */
export class ApiError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    readonly details: Details = {},
  ) {
    super(message);
  }
}

export const badInput = (field: string, problem: string) =>
  new ApiError(400, 'bad_input', `${field}: ${problem}`, {field});

export const proRequired = (feature: string) =>
  new ApiError(403, 'pro_required', `${feature} needs Pro or a 24-hour pass.`);

export const tryAgainLater = (code: string, message: string, retryAfterS = 5) =>
  new ApiError(503, code, message, {retryAfterS});
