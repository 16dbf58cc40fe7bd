import {useState} from 'react';
import {toFieldText} from '../../../common/typedNumber.js';
import {useDosing} from '../../calculators/useDosing.js';
import {useClearOfSnackbar} from '../../components/useClearOfSnackbar.js';
import {dripFromAnswer, proposalAnswer, stepFrom, stepOf} from './drips.js';
import {Proposal} from './Proposal.js';
import {StepButtons} from './StepButtons.js';
import {StepDialog} from './StepDialog.js';
import {useDripActions} from './useDripActions.js';

/** Steps a drip, or takes a typed dose or rate. Nothing is saved until she confirms. */
export function Titrator({drip, slot}) {
  const dosing = useDosing(drip.drugId, slot.age);
  const {run, saveStep} = useDripActions(slot);
  const [proposal, setProposal] = useState(null);
  const [stepQuestion, setStepQuestion] = useState(null);
  const step = stepOf(drip, dosing);
  const answer = proposal && proposalAnswer(drip, proposal, dosing);
  const proposed = answer && !answer.error ? dripFromAnswer(drip.id, drip, answer) : null;
  const {dose} = proposed ?? drip;
  useClearOfSnackbar(proposal !== null);

  function takeStep(direction) {
    if (step) {
      setProposal(stepFrom(dose, direction * step));
    } else {
      setStepQuestion({direction});
    }
  }

  async function setOrderedStep(ordered) {
    if (await saveStep(drip, ordered)) {
      setProposal(stepQuestion.direction ? stepFrom(dose, stepQuestion.direction * ordered) : proposal);
      setStepQuestion(null);
    }
  }

  async function confirm() {
    if (await run(proposed)) {
      setProposal(null);
    }
  }

  return (
    <>
      <StepButtons
        drip={drip}
        step={step}
        canStepDown={!step || dose > step}
        onStep={takeStep}
        onChangeStep={() => setStepQuestion({direction: null})}
        onType={() => setProposal(proposal ?? {dose: ''})}
      />
      {proposal && (
        <Proposal
          drip={drip}
          slot={slot}
          proposal={proposal}
          answer={answer}
          proposed={proposed}
          onChange={setProposal}
          onConfirm={confirm}
        />
      )}
      {stepQuestion && (
        <StepDialog
          drip={drip}
          initialText={toFieldText(step)}
          onSet={setOrderedStep}
          onCancel={() => setStepQuestion(null)}
        />
      )}
    </>
  );
}
