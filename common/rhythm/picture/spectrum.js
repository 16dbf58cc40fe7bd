/** One round of Stockham's fast Fourier transform, which needs no reordering afterwards. */
function butterflies([real, imaginary], [outReal, outImaginary], stride) {
  const half = real.length / 2;
  for (let first = 0; first < half; first += stride) {
    const cos = Math.cos((Math.PI * first) / half);
    const sin = -Math.sin((Math.PI * first) / half);
    for (let i = first, out = 2 * first; i < first + stride; i++, out++) {
      const realGap = real[i] - real[i + half];
      const imaginaryGap = imaginary[i] - imaginary[i + half];
      outReal[out] = real[i] + real[i + half];
      outImaginary[out] = imaginary[i] + imaginary[i + half];
      outReal[out + stride] = realGap * cos - imaginaryGap * sin;
      outImaginary[out + stride] = realGap * sin + imaginaryGap * cos;
    }
  }
}

/** The strength of each frequency in the values. Entry k of the n returned is a wave of length 2n / k. */
export function spectrum(values) {
  const size = 2 ** Math.ceil(Math.log2(1.5 * values.length));
  let from = [new Float32Array(size), new Float32Array(size)];
  let to = [new Float32Array(size), new Float32Array(size)];
  from[0].set(values.map((value, index) => value * Math.sin((Math.PI * (index + 0.5)) / values.length)));
  for (let stride = 1; stride < size; stride *= 2) {
    butterflies(from, to, stride);
    [from, to] = [to, from];
  }
  const [real, imaginary] = from;
  return real.slice(0, size / 2).map((part, index) => Math.hypot(part, imaginary[index]) / values.length);
}
