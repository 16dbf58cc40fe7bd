/** Each call gives `{status, headers, body}`. A string, Buffer or form is sent as it is, and anything else as JSON. */
export function createClient(url, token) {
  async function call(method, path, body, headers) {
    const isForm = body instanceof URLSearchParams;
    const isEncoded = isForm || typeof body === 'string' || body instanceof Uint8Array;
    const response = await fetch(url + path, {
      method,
      body: isEncoded ? body : JSON.stringify(body),
      headers: {
        ...(body !== undefined && !isForm && {'content-type': 'application/json'}),
        ...(token && {authorization: `Bearer ${token}`}),
        ...Object.fromEntries(new Headers(headers)),
      },
    });
    const text = await response.text();
    const isJson = text !== '' && response.headers.get('content-type')?.includes('json');
    return {status: response.status, headers: response.headers, body: isJson ? JSON.parse(text) : text};
  }

  return {
    get: (path, headers) => call('GET', path, undefined, headers),
    head: (path) => call('HEAD', path),
    delete: (path) => call('DELETE', path),
    post: (path, body, headers) => call('POST', path, body, headers),
    put: (path, body, headers) => call('PUT', path, body, headers),
    patch: (path, body, headers) => call('PATCH', path, body, headers),
  };
}
