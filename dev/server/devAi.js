import {once} from 'node:events';
import express from 'express';
import lessons from './devAiLessons.json' with {type: 'json'};

/** A chat completion, as OpenAI-compatible servers send it. */
export function completion(content, finishReason = 'stop') {
  return {
    object: 'chat.completion',
    choices: [{index: 0, message: {role: 'assistant', content}, finish_reason: finishReason}],
  };
}

/** Gives the same lesson on heart failure, whatever the topic. */
export function answerWithSample(request, response) {
  response.json(completion(JSON.stringify(lessons[request.body.response_format.json_schema.name])));
}

// These topics show the app's error screens.
function answerByTopic(request, response) {
  switch (request.body.messages.at(-1).content) {
    case 'cut off':
      return response.json(completion('{"questions": [{"question": "Which', 'length'));
    case 'broken':
      return response.json(completion('Here is your quiz!'));
    case 'refuse':
      return response.status(401).json({error: {code: 401, message: 'Invalid API Key'}});
    case 'slow':
      return undefined;
    default:
      return answerWithSample(request, response);
  }
}

/** An OpenAI-compatible server on a free port, with no model behind it. `answer` is its Express handler. */
export async function startAiStandIn(answer) {
  const server = express().post('/v1/chat/completions', express.json(), answer).listen(0, '127.0.0.1');
  await once(server, 'listening');

  async function stop() {
    server.close().closeAllConnections();
    await once(server, 'close');
  }

  return {url: `http://127.0.0.1:${server.address().port}`, stop};
}

export async function devAi() {
  const {url, stop} = await startAiStandIn(answerByTopic);
  return {settings: {AI_URL: url}, stop};
}
