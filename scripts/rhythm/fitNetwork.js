import {quantile} from '../../common/rhythm/numbers.js';
import {applyLayer, inputsOf, softmax} from '../../common/rhythm/signal/network.js';

const HIDDEN_UNITS = 64;
const STEPS = 600_000;
const LEARNING_RATE = 0.006;
const WEIGHT_DECAY = 0.0008;
const DROPOUT = 0.3;
const INPUT_NOISE = 0.4;
const QUANTILE_SHARES = [0.003, 0.04, 0.14, 0.3, 0.5, 0.7, 0.86, 0.96, 0.997];

function quantilesOf(examples) {
  return Object.fromEntries(
    Object.keys(examples[0].features).map((name) => {
      const values = examples.map(({features}) => features[name]);
      return [name, [...new Set(QUANTILE_SHARES.map((share) => Number(quantile(values, share).toPrecision(3))))]];
    }),
  );
}

function randomLayer(units, inputCount, random) {
  const size = 1 / Math.sqrt(inputCount);
  return Array.from({length: units}, () => Float64Array.from({length: inputCount + 1}, () => random(-size, size)));
}

function nudge(layer, inputs, errors, rate) {
  layer.forEach((row, unit) => {
    const error = errors[unit];
    for (let at = 0; at < inputs.length; at += 1) {
      row[at] -= rate * (error * inputs[at] + WEIGHT_DECAY * row[at]);
    }
    row[inputs.length] -= rate * error;
  });
}

/** One step of gradient descent on the cross-entropy. Noise and dropout keep it from learning patients by heart. */
function learn({hidden, output}, example, rate, random) {
  const inputs = example.inputs.map((value) => value + random(-INPUT_NOISE, INPUT_NOISE));
  const sums = applyLayer(hidden, inputs);
  const gains = sums.map((value) => (value > 0 && random() > DROPOUT ? 1 / (1 - DROPOUT) : 0));
  const activations = sums.map((value, unit) => value * gains[unit]);
  const errors = softmax(applyLayer(output, activations)).map((chance, at) => chance - (at === example.answer ? 1 : 0));
  const blame = gains.map(
    (gain, unit) => gain * errors.reduce((total, error, at) => total + error * output[at][unit], 0),
  );
  nudge(output, activations, errors, rate);
  nudge(hidden, inputs, blame, rate);
}

function rounded(layer) {
  return layer.map((row) => Array.from(row, (weight) => Number(weight.toFixed(3))));
}

/** Fits the network that `runNetwork` runs to examples of `{features, label}`. */
export function fitNetwork(examples, random) {
  const labels = [...new Set(examples.map((example) => example.label))].sort();
  const quantiles = quantilesOf(examples);
  const rows = examples.map(({features, label}) => ({
    inputs: inputsOf(features, quantiles),
    answer: labels.indexOf(label),
  }));
  const hidden = randomLayer(HIDDEN_UNITS, rows[0].inputs.length, random);
  const output = randomLayer(labels.length, HIDDEN_UNITS, random);
  for (let step = 0; step < STEPS; step += 1) {
    learn({hidden, output}, rows[Math.floor(random(0, rows.length))], LEARNING_RATE * (1 - step / STEPS), random);
  }
  return {labels, quantiles, hidden: rounded(hidden), output: rounded(output)};
}
