/** Text without case, accents or the curly quotes that a phone's keyboard puts in, for comparing. */
export function plainText(text) {
  return text
    .replace(/[‘’ʼ`´]/g, "'")
    .replace(/[“”]/g, '"')
    .normalize('NFKD')
    .replace(/[\p{M}\p{Cf}]/gu, '')
    .toLowerCase();
}
