/** A fragment that `html` has built, and so does not escape again. */
export interface Markup {
  source: string;
}

export function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function getSource(value: string | Markup): string {
  return typeof value === 'string' ? escapeHtml(value) : value.source;
}

/** A template tag that escapes every interpolated string. */
export function html(
  strings: TemplateStringsArray,
  ...values: (string | Markup | Markup[])[]
): Markup {
  const sources = values.map((value) => [value].flat().map(getSource).join(''));
  return { source: String.raw({ raw: strings }, ...sources) };
}
