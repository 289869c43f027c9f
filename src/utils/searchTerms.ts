const COMBINING_MARKS = /[\u0300-\u036f]/g;
const LETTER_OR_DIGIT_RUNS = /\p{L}+|\d+/gu;

/** Splits `text` into lower-case runs of letters or digits without accents: "Città IDR-04" gives citta, idr, 04. */
export function splitSearchTerms(text: string): string[] {
  return text.normalize('NFD').replace(COMBINING_MARKS, '').toLowerCase().match(LETTER_OR_DIGIT_RUNS) ?? [];
}
