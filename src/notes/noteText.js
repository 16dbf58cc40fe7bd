import noteTemplates from '../../json/noteTemplates.json' with {type: 'json'};
import {splitPicked} from '../components/pickedValue.js';

export function findNoteTemplate(id) {
  return noteTemplates.find((template) => template.id === id);
}

// Only a plain word changes case: "pH", "ICU" and "fentaNYL" stay as they are.
function startOfSentence(text) {
  return text.replace(/^[a-z](?=[a-z]*\b)/, (letter) => letter.toUpperCase());
}

function inMidSentence(option) {
  return option.replace(/^[A-Z](?=[a-z]*\b)/, (letter) => letter.toLowerCase());
}

function asList(items) {
  return items.length > 1 ? `${items.slice(0, -1).join(', ')} and ${items.at(-1)}` : items[0];
}

function wordsFor(field, value) {
  if (field.kind === 'pick') {
    const {picked, other} = splitPicked(value, field.options, field.multiple);
    return asList([...picked.map(inMidSentence), other].filter(Boolean));
  }
  return value.replace(/\s*\n\s*/g, '\n').replace(/[^\S\n]+/g, ' ');
}

// Each field has a whole sentence of its own, so leaving one out can't break or imply another.
function sentenceFor(field, typed = '') {
  const value = typed.trim();
  if (!/[\p{L}\d]/u.test(value)) {
    return '';
  }
  const [before, after] = field.sentence.split('{}');
  const words = wordsFor(field, value).replace(/[,;]$/, '');
  const hasOwnStop = /[.?!]$/.test(words);
  return startOfSentence(before + words + (hasOwnStop ? after.replace(/^\./, '') : after));
}

function paragraphFor({heading, fields}, values) {
  const sentences = fields.map((field) => sentenceFor(field, values[field.key])).filter(Boolean);
  return [heading && sentences.length > 0 && `${heading}:`, ...sentences].filter(Boolean).join(' ');
}

/** The prose of a note draft. It says only what she filled in. */
export function noteText({templateId, fields}) {
  return findNoteTemplate(templateId)
    .paragraphs.map((paragraph) => paragraphFor(paragraph, fields))
    .filter(Boolean)
    .join('\n\n');
}
