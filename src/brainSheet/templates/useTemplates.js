import {useRecords} from '../../storage/useStores.js';
import {BUILT_IN_TEMPLATES} from './templates.js';

/** The built-in templates, then her own by name. */
export function useTemplates() {
  const own = [...useRecords('templates')].sort((a, b) => a.name.localeCompare(b.name));
  return [...BUILT_IN_TEMPLATES, ...own];
}
