import {ageInDays} from '../../common/age.js';

const AGE_UNIT_BY_LETTER = {d: 'days', m: 'months', y: 'years'};

/** Reads a band's edge, such as "6m", as an age. */
export function edgeAge(edge) {
  return {value: parseInt(edge, 10), unit: AGE_UNIT_BY_LETTER[edge.slice(-1)]};
}

/** The bands that hold this age and sex. With no sex, that can be one for each. */
export function matchingBands(bands, age, sex) {
  const days = ageInDays(age);
  return bands.filter(
    (band) =>
      days >= ageInDays(edgeAge(band.from)) &&
      (!band.until || days < ageInDays(edgeAge(band.until))) &&
      (!band.sex || !sex || band.sex === sex),
  );
}
