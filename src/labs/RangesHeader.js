import {Column} from '../components/Layout.js';
import {UnitNumbersNotice} from '../components/UnitNumbersNotice.js';
import {AgeAndSexCard} from './AgeAndSexCard.js';

/** What the ranges in a list depend on. */
export function RangesHeader() {
  return (
    <Column>
      <UnitNumbersNotice />
      <AgeAndSexCard />
    </Column>
  );
}
