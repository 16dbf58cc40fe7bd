import {findRole} from '../onboarding/roles.js';

/** A person has no handle after the operator removes it. */
export function nameOf(person, t) {
  return person.handle ? `@${person.handle}` : t('community.noHandle');
}

export function roleOf(person) {
  return findRole(person.role)?.label;
}

/** The catalogue key for a failed call: the server's own reason where we have words for it. */
export function refusalKey({error, code}, i18n) {
  const key = `community.refusals.${code}`;
  return i18n.exists(key) ? key : error;
}
