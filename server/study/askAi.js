import axios from 'axios';
import {readLesson} from './lessons.js';
import {chatRequest} from './prompt.js';

const MOST_REPLY_BYTES = 256 * 1024;

function failureOf(error) {
  const status = error.response?.status;
  if (status >= 300) {
    return {failure: 'aiUnavailable', cause: status};
  }
  // The reply began well, and then the connection broke.
  if (status) {
    return {failure: 'aiCutOff', cause: error.code};
  }
  const isOversized = error.code === axios.AxiosError.ERR_BAD_RESPONSE;
  return {failure: isOversized ? 'aiMalformed' : 'aiUnavailable', cause: error.code};
}

/** Asks the AI server for a lesson. Gives a whole `result`, or a `failure` with perhaps a `cause` for the log. */
export async function askAi({url, model, key, timeoutMs, extraBody}, lesson, stopSignal) {
  const deadline = AbortSignal.timeout(timeoutMs);
  const body = {model, ...chatRequest(lesson), ...extraBody};
  try {
    const {data} = await axios.post(url, body, {
      headers: key ? {Authorization: `Bearer ${key}`} : {},
      signal: AbortSignal.any([deadline, stopSignal]),
      maxContentLength: MOST_REPLY_BYTES,
      // Her topic goes to the operator's address and nowhere else.
      maxRedirects: 0,
      proxy: false,
    });
    return readLesson(lesson.kind, data);
  } catch (error) {
    if (stopSignal.aborted) {
      return {failure: 'interrupted'};
    }
    return deadline.aborted ? {failure: 'aiTooSlow'} : failureOf(error);
  }
}
