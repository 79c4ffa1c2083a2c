export class ApiError extends Error {
  /**
   * @param {string} code The server's error code, or 'offline', 'unreachable' or 'timeout'.
   * @param {{status?: number, detail?: string, fieldErrors?: Record<string, string[]>}} [response]
   */
  constructor(code, { status = 0, detail = '', fieldErrors = {} } = {}) {
    super(`API request failed: code=${code} status=${status}`);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.detail = detail;
    this.fieldErrors = fieldErrors;
  }
}

/** Builds the error for a failed response. A proxy's error page has no JSON body. */
export function parseApiError(status, bodyText) {
  try {
    const { code = 'unknown', detail, fieldErrors } = JSON.parse(bodyText);
    return new ApiError(code, { status, detail, fieldErrors });
  } catch {
    return new ApiError(status >= 502 ? 'unreachable' : 'unknown', { status });
  }
}
