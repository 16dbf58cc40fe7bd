import {sum} from '../numbers.js';

/** A feature's rank among the fitted strips, from -2 to 2, read off its `quantiles`. No value lies beyond the ends. */
function rankOf(value, quantiles) {
  const above = quantiles.findIndex((limit) => limit > value);
  if (above <= 0) {
    return above === 0 ? -2 : 2;
  }
  const between = (value - quantiles[above - 1]) / (quantiles[above] - quantiles[above - 1]);
  return (4 * (above - 1 + between)) / (quantiles.length - 1) - 2;
}

export function inputsOf(features, quantilesByName) {
  return Object.entries(quantilesByName).map(([name, quantiles]) => rankOf(features[name], quantiles));
}

/** Each row of a layer holds a weight for each input, and then a bias. */
export function applyLayer(layer, inputs) {
  return layer.map((row) => {
    let total = row[inputs.length];
    for (let at = 0; at < inputs.length; at += 1) {
      total += row[at] * inputs[at];
    }
    return total;
  });
}

export function softmax(scores) {
  const highest = Math.max(...scores);
  const odds = scores.map((score) => Math.exp(score - highest));
  const total = sum(odds);
  return odds.map((each) => each / total);
}

/** The chance of each of the network's labels, from one hidden layer. */
export function runNetwork({labels, quantiles, hidden, output, temperature}, features) {
  const activations = applyLayer(hidden, inputsOf(features, quantiles)).map((value) => Math.max(0, value));
  const chances = softmax(applyLayer(output, activations).map((score) => score / temperature));
  return Object.fromEntries(labels.map((label, index) => [label, chances[index]]));
}
