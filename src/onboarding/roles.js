import roles from '../../json/roles.json' with {type: 'json'};

export const ROLE_GROUPS = ['clinician', 'assistive', 'student'];

export function rolesIn(group) {
  return roles.filter((role) => role.group === group);
}

/** Undefined for a role that only a newer version knows. */
export function findRole(roleId) {
  return roles.find((role) => role.id === roleId);
}
