const TIMEOUT_MS = 10_000;
const OUR_HEADER = 'X-Penlight-Api';

const ERRORS_BY_STATUS = {
  401: 'api.signedOut',
  403: 'api.needsSubscription',
  413: 'api.tooLarge',
  429: 'api.tooMany',
  503: 'api.unavailable',
};

function toResult({status, headers, data}) {
  // Hospital Wi-Fi answers every call with its own login page, under any status.
  if (!headers.has(OUR_HEADER)) {
    return {error: 'api.offline'};
  }
  return status < 400 ? {status, data} : {status, error: ERRORS_BY_STATUS[status] ?? 'api.failed', code: data?.error};
}

/**
 * The app's one axios client. `send` takes an axios request, and never rejects.
 * It resolves to {status, data}, or to {error, status?, code?} with a catalogue key and the server's own code.
 */
export function createClient({apiUrl, adapter}) {
  let http = null;

  return function send(request) {
    // Loaded by the first call, so that launch doesn't wait for it.
    http ??= require('axios').create({baseURL: apiUrl, adapter, timeout: TIMEOUT_MS, validateStatus: null});
    return http.request(request).then(toResult, () => ({error: 'api.offline'}));
  };
}
