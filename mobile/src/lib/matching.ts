/** Without letter case, accents or the bar of đ, as people type in a hurry. */
function plain(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replaceAll('đ', 'd');
}

/** Whether every word of a search is somewhere in these texts. For lists that the app holds whole. */
export function matches(search: string, ...texts: (string | undefined)[]): boolean {
  const all = plain(texts.join(' '));
  return plain(search)
    .split(/\s+/)
    .every((word) => all.includes(word));
}
