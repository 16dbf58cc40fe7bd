import {ADULT_AGE} from '../../../common/age.js';
import {formatCritical, formatRange} from '../../labs/formatLab.js';
import {preferredUnit} from '../../labs/labUnits.js';
import {limitsFor} from '../../labs/limits.js';

const SEXES = ['f', 'm'];
const OLD_AGE = {value: 100, unit: 'years'};
const FORMATS = {range: formatRange, critical: formatCritical};

/** One line, or one for each sex where they differ. None unless a limit holds for adults of every age. */
function adultAnswers(analyte, limit, unit, t) {
  const bySex = SEXES.flatMap((sex) => {
    const [band, oldBand] = [ADULT_AGE, OLD_AGE].map((age) => limitsFor(analyte, {age, sex})[limit]);
    return band && band === oldBand
      ? {sex: t(`patient.sex.${sex}`), range: FORMATS[limit](analyte, band, unit, t)}
      : [];
  });
  const isShared = bySex.length === SEXES.length && bySex[0].range === bySex[1].range;
  return isShared ? [bySex[0].range] : bySex.map((line) => t('study.flashcard.bySex', line));
}

function noteFor(analyte, limit, t) {
  const isUnitsOwn = limitsFor(analyte, {age: ADULT_AGE, sex: null})[limit]?.isUnitsOwn;
  return {text: t(isUnitsOwn ? 'labs.limits.unitsOwn' : 'study.flashcard.labsDiffer')};
}

/** A flashcard for each adult range and critical limit that Labs shows, in her units. */
export function labCards(analytes, labUnits, t) {
  const cards = Object.values(analytes).flatMap((analyte) => {
    const questions = {range: analyte.drugLevel ? 'therapeutic' : 'normal', critical: 'critical'};
    return Object.entries(questions).map(([limit, question]) => ({
      id: `${analyte.id}-${limit}`,
      term: analyte.name,
      question: t(`study.flashcard.${question}`),
      answers: adultAnswers(analyte, limit, preferredUnit(analyte, labUnits), t),
      note: noteFor(analyte, limit, t),
    }));
  });
  return cards.filter(({answers}) => answers.length > 0);
}
