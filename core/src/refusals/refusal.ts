export type Wording<Details> = string | ((details: Details) => string);

export function refusal<Details extends object = object>(
  status: number,
  en: Wording<Details>,
  vi: Wording<Details>,
) {
  return { status, en, vi };
}
