import {formatNumber} from '../../common/formatDose.js';
import {blaming, textsIn} from './downloads.js';
import {pillsIn} from './labelPills.js';
import {find, parseXml} from './xml.js';

const LABELS_PER_REPORT = 500;

function parseLabel(xml) {
  const label = parseXml(xml);
  const setId = find(label, 'setId')?.attributes.root;
  if (label.name !== 'document' || !setId) {
    throw new Error('it is XML, but not an SPL drug label.');
  }
  const isForAnimals = /animal/i.test(find(label, 'code')?.attributes.displayName ?? '');
  return {
    setId,
    version: Number(find(label, 'versionNumber')?.attributes.value ?? 0),
    pills: isForAnimals ? [] : pillsIn(label, setId),
  };
}

async function readNewestLabels(source, showProgress) {
  const newest = new Map();
  let count = 0;
  for await (const {name, text} of textsIn(source, /\.xml$/i)) {
    // A slice of a string keeps the whole string alive. The copy lets go of gigabytes of XML.
    const label = structuredClone(await blaming(name, () => parseLabel(text)));
    if (label.version >= (newest.get(label.setId)?.version ?? 0)) {
      newest.set(label.setId, label);
    }
    count += 1;
    if (count % LABELS_PER_REPORT === 0) {
      showProgress(`Labels so far: ${formatNumber(count)}`);
    }
  }
  showProgress(`Labels read: ${formatNumber(count)}`);
  return [...newest.values()];
}

/** Each imprinted pill once, however many firms repackage it. */
export async function readPills(source, showProgress) {
  const described = (await readNewestLabels(source, showProgress)).flatMap(({pills}) => pills);
  const whole = described.filter(({isIncomplete}) => !isIncomplete);
  if (whole.length < described.length) {
    showProgress(`Left out for want of a clear strength, color or shape: ${described.length - whole.length}`);
  }
  if (whole.length === 0) {
    throw new Error(`${source}: it holds no SPL label of an imprinted pill.`);
  }
  const pillsById = new Map(whole.map((pill) => [pill.id, pill]));
  const {compare} = new Intl.Collator('en', {numeric: true});
  return [...pillsById.values()].sort((a, b) => compare(a.body, b.body));
}
