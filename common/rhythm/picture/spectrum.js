/** One round of Stockham's fast Fourier transform, which needs no reordering afterwards. */
function butterflies([real, imaginary], [outReal, outImaginary], stride) {
  const half = real.length / 2;
  for (let first = 0; first < half; first += stride) {
    const cos = Math.cos((Math.PI * first) / half);
    const sin = -Math.sin((Math.PI * first) / half);
    for (let i = first, j = first + half, out = 2 * first, end = first + stride; i < end; i++, j++, out++) {
      const a = real[i];
      const b = imaginary[i];
      const c = real[j];
      const d = imaginary[j];
      outReal[out] = a + c;
      outImaginary[out] = b + d;
      outReal[out + stride] = (a - c) * cos - (b - d) * sin;
      outImaginary[out + stride] = (a - c) * sin + (b - d) * cos;
    }
  }
}

/** The strength of each frequency in the values. Entry k of the n returned is a wave of length 2n / k. */
export function spectrum(values) {
  const size = 2 ** Math.ceil(Math.log2(1.1 * values.length));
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
