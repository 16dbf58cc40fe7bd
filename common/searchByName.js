/** The items whose name, short name or alias matches, best first: "K" finds potassium before the kinases. */
export function searchByName(items, query) {
  const wanted = wordsOf(query);
  if (wanted.length === 0) {
    return [];
  }
  const named = items.map((item) => ({item, names: [item.name, item.short ?? '', ...item.aliases].map(wordsOf)}));
  const bestFirst = [isWholeName, startsName, startsWords].flatMap((matches) =>
    named.filter(({names}) => matches(names, wanted)).map(({item}) => item),
  );
  return [...new Set(bestFirst)];
}

function wordsOf(text) {
  return text.toLowerCase().match(/[a-z0-9]+/g) ?? [];
}

function isWholeName(names, wanted) {
  return names.some((name) => name.join('') === wanted.join(''));
}

function startsName(names, wanted) {
  return names.some((name) => name.join('').startsWith(wanted.join('')));
}

function startsWords(names, wanted) {
  return wanted.every((start) => names.some((name) => name.some((word) => word.startsWith(start))));
}
