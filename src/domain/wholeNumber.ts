const ARABIC_INDIC_DIGITS = '٠١٢٣٤٥٦٧٨٩';

/** Accepts the digits of an Arabic number pad too. Returns `NaN` for anything but digits. */
export function parseWholeNumber(text: string): number {
  const digits = text.trim().replace(/[٠-٩]/g, digit => String(ARABIC_INDIC_DIGITS.indexOf(digit)));
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}
