// Long work is written as generators that pause often, so that a phone can draw between the steps.

const PIXELS_PER_STEP = 40_000;

/** Calls `work(index)` for each of `count` rows or columns of `length` pixels, pausing now and then. */
export function* inSteps(count, length, work) {
  const perStep = Math.ceil(PIXELS_PER_STEP / length);
  for (let index = 0; index < count; index++) {
    work(index);
    if (index % perStep === perStep - 1) {
      yield;
    }
  }
}

export function finish(steps) {
  let step = steps.next();
  while (!step.done) {
    step = steps.next();
  }
  return step.value;
}

/** Runs `steps`, yielding a progress that nears 1 as they get through about `pixels` pixels. */
export function* withProgress(steps, pixels) {
  let step = steps.next();
  for (let taken = 1; !step.done; taken++) {
    yield Math.tanh((1.5 * taken * PIXELS_PER_STEP) / pixels);
    step = steps.next();
  }
  return step.value;
}
