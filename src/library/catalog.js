import {ENTRIES, KINDS} from './entries.js';
import {createCollection, unpackCollection} from './search/collection.js';
import {findById} from './search/search.js';

/** All that the Library holds. Nothing is loaded or indexed until it is needed, or until its `warmUps` are run. */
export function createCatalog(loadFullSets) {
  const bundled = KINDS.map((kind) => createCollection(kind, ENTRIES[kind]));
  let imported;
  const fullSets = () => (imported ??= loadFullSets().map(unpackCollection));

  function findEntry(id) {
    const [kind] = id.split('-');
    const entry = ENTRIES[kind]?.find((candidate) => candidate.id === id);
    if (entry) {
      return entry;
    }
    const fullSet = fullSets().find((collection) => collection.kind === kind);
    return fullSet && findById(fullSet, id);
  }

  return {
    findEntry,
    collections: () => [...bundled, ...fullSets()],
    warmUps: [...bundled.map((collection) => collection.tables), fullSets],
  };
}

/** Her starred and recent entries, in the form that `search` takes. */
export function collectFavorites(entries) {
  const kinds = new Set(entries.map(({kind}) => kind));
  return [...kinds].map((kind) =>
    createCollection(
      kind,
      entries.filter((entry) => entry.kind === kind),
    ),
  );
}
