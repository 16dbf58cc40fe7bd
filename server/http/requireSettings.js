import {Refusal} from './Refusal.js';

export function assertSettings(settings, names) {
  const missing = names.filter((name) => !settings[name]);
  if (missing.length > 0) {
    throw new Refusal(503, 'notConfigured', `The server is not set up for this. It lacks ${missing.join(', ')}.`);
  }
}

export function requireSettings({settings}, names) {
  return (_request, _response, next) => {
    assertSettings(settings, names);
    next();
  };
}
