import {createRhythmModel} from '../../src/device/rhythmModel.js';

/** The phone's own analyser, unless it is given a fixed `result`. */
export function createTestRhythmModel({canRun = true, result} = {}) {
  return {canRun: () => canRun, analyze: result ? async () => result : createRhythmModel().analyze};
}
