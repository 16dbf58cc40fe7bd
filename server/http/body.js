import {promisify} from 'node:util';
import express from 'express';
import {parse} from './parse.js';
import {Refusal} from './Refusal.js';

const MOST_BYTES_BY_DEFAULT = 32 * 1024;

function refusalFor(error) {
  switch (error.type) {
    case 'entity.too.large':
      return new Refusal(413, 'tooLarge', `The body is over the limit of ${error.limit} bytes.`);
    case 'entity.parse.failed':
      return new Refusal(400, 'badRequest', 'The body is not a valid JSON object.');
    default:
      return new Refusal(400, 'badRequest', `The body can't be read: ${error.message}.`);
  }
}

function readBody(createParser, {type, maxBytes = MOST_BYTES_BY_DEFAULT}, check) {
  const read = promisify(createParser({type, limit: maxBytes}));
  return async (request, response, next) => {
    await read(request, response).catch((error) => {
      throw refusalFor(error);
    });
    if (request.body === undefined) {
      throw new Refusal(400, 'badRequest', `Send a body with Content-Type ${[type].flat().join(' or ')}.`);
    }
    request.body = check(request.body);
    next();
  };
}

/** Leaves in `request.body` what the zod schema makes of the JSON. */
export function jsonBody(schema, {maxBytes} = {}) {
  return readBody(express.json, {type: 'application/json', maxBytes}, (body) => parse(schema, body));
}

export function formBody(schema) {
  return readBody(express.urlencoded, {type: 'application/x-www-form-urlencoded'}, (body) => parse(schema, body));
}

/** Leaves a Buffer in `request.body`. */
export function rawBody({type, maxBytes}) {
  return readBody(express.raw, {type, maxBytes}, (bytes) => bytes);
}
