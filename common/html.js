const ESCAPES = {'&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;'};

function toMarkup(value) {
  if (Array.isArray(value)) {
    return value.map(toMarkup).join('');
  }
  return value.markup ?? String(value).replace(/[&<>"']/g, (character) => ESCAPES[character]);
}

/** A template tag that returns {markup}. Every value stays text, unless it came from this tag too. */
export function safeHtml(parts, ...values) {
  return {markup: String.raw({raw: parts}, ...values.map(toMarkup))};
}
