import { formatInteger } from '@/lib/numberFormat';

/** The message shown under each invalid field. A valid field is absent or undefined. */
export type FieldErrors<Input> = Partial<Record<keyof Input, string>>;

type TextRule = {
  maxLength: number;
  /** The error for blank text. Without it, the field is optional. */
  requiredMessage?: string;
};

const LINE_BREAKS_AND_TABS = /[\r\n\t\u2028\u2029]+/g;
const CARRIAGE_RETURN = /\r\n?/g;
const VISIBLE_CHARACTER = /[^\s\p{Cf}]/u;
const ZERO_WIDTH_SPACE = '\u200B';

export function normalizeLine(text: string): string {
  return text.replaceAll(ZERO_WIDTH_SPACE, '').replace(LINE_BREAKS_AND_TABS, ' ').trim();
}

export function normalizeMultilineText(text: string): string {
  return text.replace(CARRIAGE_RETURN, '\n').trim();
}

export function validateText(normalizedText: string, rule: TextRule): string | undefined {
  if (!VISIBLE_CHARACTER.test(normalizedText) && rule.requiredMessage !== undefined) {
    return rule.requiredMessage;
  }
  const { length } = normalizedText;
  if (length > rule.maxLength) {
    return `Use ${formatInteger(rule.maxLength)} characters or fewer (now ${formatInteger(length)})`;
  }
  return undefined;
}

export function findFirstError(errors: Record<string, string | undefined>): string | undefined {
  return Object.values(errors).find((message) => message !== undefined);
}

export function hasErrors(errors: Record<string, string | undefined>): boolean {
  return findFirstError(errors) !== undefined;
}
