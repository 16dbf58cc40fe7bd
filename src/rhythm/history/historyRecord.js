function guessOf({label, confidence}) {
  return {label, confidence};
}

/** All that is kept of a reading: its numbers. It has no photo, trace or patient. */
export function historyRecord({id, capturedAt, onDevice, result}) {
  const {alternates, rateBpm, prMs, qrsMs, qtMs, qtcMs, strip} = result;
  return {
    id,
    capturedAt,
    ...guessOf(result),
    alternates: alternates.map(guessOf),
    rateBpm,
    prMs,
    qrsMs,
    qtMs,
    qtcMs,
    rateEntered: strip.source === 'monitor',
    onDevice,
  };
}
