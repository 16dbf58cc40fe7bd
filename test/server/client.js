import {once} from 'node:events';
import http from 'node:http';
import {text as readText} from 'node:stream/consumers';
import {setTimeout as sleep} from 'node:timers/promises';

const POLL_MS = 10;

function encode(body) {
  if (body === undefined) {
    return {};
  }
  const isForm = body instanceof URLSearchParams;
  const isEncoded = typeof body === 'string' || body instanceof Uint8Array;
  const toText = isForm ? String : JSON.stringify;
  const bytes = Buffer.from(isEncoded ? body : toText(body));
  const type = isForm ? 'application/x-www-form-urlencoded' : 'application/json';
  return {bytes, bodyHeaders: {'content-type': type, 'content-length': bytes.length}};
}

/** Each call gives `{status, headers, body}`. A string, Buffer or form is sent as it is, and anything else as JSON. */
export function createClient(url, token) {
  // Not fetch, which won't put a body on a GET.
  async function call(method, path, body, extraHeaders) {
    const {bytes, bodyHeaders} = encode(body);
    const headers = {...bodyHeaders, ...(token && {authorization: `Bearer ${token}`}), ...extraHeaders};
    const [response] = await once(http.request(url + path, {method, headers}).end(bytes), 'response');
    const text = await readText(response);
    const isJson = text !== '' && response.headers['content-type']?.includes('json');
    return {
      status: response.statusCode,
      headers: new Headers(response.headers),
      body: isJson ? JSON.parse(text) : text,
    };
  }

  return {
    call,
    get: (path, headers) => call('GET', path, undefined, headers),
    head: (path) => call('HEAD', path),
    delete: (path) => call('DELETE', path),
    post: (path, body, headers) => call('POST', path, body, headers),
    put: (path, body, headers) => call('PUT', path, body, headers),
  };
}

/** Polls as the app does, and gives the last reply. */
export async function waitForJob(client, path) {
  const reply = await client.get(path);
  return reply.status === 202 ? sleep(POLL_MS).then(() => waitForJob(client, path)) : reply;
}
