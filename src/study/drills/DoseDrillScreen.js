import {DOSE_PROBLEMS} from './doseProblems.js';
import {DoseQuestion} from './DoseQuestion.js';
import {Drill} from './Drill.js';

export function DoseDrillScreen() {
  return <Drill deck="doses" cards={DOSE_PROBLEMS} Question={DoseQuestion} />;
}
