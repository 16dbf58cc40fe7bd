/** The slot's fields with this note saved, or taken out if it is blank. A note that changes has to be charted again. */
export function withQuickNote({quickNotes = [], charted = []}, {id, at, text}) {
  const others = quickNotes.filter((note) => note.id !== id);
  return {
    quickNotes: text.trim() === '' ? others : [...others, {id, at, text: text.trim()}],
    charted: charted.filter((chartedId) => chartedId !== id),
  };
}
