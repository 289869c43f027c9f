import type { Language } from '../../../types/domain';

// The signed exponent is there because `String` writes very small and very large numbers with one.
const DECIMAL_PATTERN = /^[-+]?(\d+[.,]?\d*|[.,]\d+)(e[-+]\d+)?$/;
const INTEGER_PATTERN = /^[-+]?\d+$/;
const GROUPED_THOUSANDS_PATTERNS: Record<Language, RegExp> = {
  en: /^[-+]?[1-9]\d{0,2},\d{3}$/,
  it: /^[-+]?[1-9]\d{0,2}\.\d{3}$/,
};

export type NumberInputErrorCode = 'notNumber' | 'notInteger' | 'tooManyDigits' | 'ambiguousNumber';
export type ParsedNumber = { value: number } | { errorCode: NumberInputErrorCode };

/**
 * Reads a number with one decimal comma or point. The keypad's separator follows the device region,
 * not `language`, so both are accepted unless `text` also reads as grouped thousands in `language`.
 */
export function parseDecimal(text: string, language: Language): ParsedNumber {
  if (!DECIMAL_PATTERN.test(text)) return { errorCode: 'notNumber' };
  if (GROUPED_THOUSANDS_PATTERNS[language].test(text)) return { errorCode: 'ambiguousNumber' };
  return { value: Number(text.replace(',', '.')) };
}

/** Reads digits only, so that "1.000" is refused rather than read as 1. */
export function parseInteger(text: string): ParsedNumber {
  if (!INTEGER_PATTERN.test(text)) return { errorCode: 'notInteger' };
  const value = Number(text);
  return Number.isSafeInteger(value) ? { value } : { errorCode: 'tooManyDigits' };
}

/** Writes `value` for editing: every digit, the decimal separator of `language` and no grouping. */
export function formatNumberInput(value: number, language: Language): string {
  return language === 'it' ? String(value).replace('.', ',') : String(value);
}
