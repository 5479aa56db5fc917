import { MONEY_COLUMNS } from '../header/layout';
import { type Problem, quoted } from '../problems';
import type { TableRow } from './table-row';

const MILLIONS = /^-?\d{1,3}([.,])\d{3}(?:\1\d{3})+$/;
const THOUSANDS_WITH_ZERO = /^-?\d{1,3}[.,]\d\d0$/;
const BELOW_A_THOUSAND = /^-?[1-9]\d{0,2}$/;

/**
 * A spreadsheet of another locale takes 250.000 for a fraction and saves it as 250, but leaves 1.234.567 alone.
 * Bare small amounts beside grouped millions, with no 250.000 left among them, show that this has happened.
 */
export class LostThousands {
  #isRuledOut = false;
  #millions: string | undefined;
  #small: (Omit<Problem, 'problem'> & { text: string }) | undefined;

  see(row: TableRow, amount: number): void {
    const isNews = amount < 1000 ? !this.#small : amount < 1_000_000 || !this.#millions;
    if (this.#isRuledOut || !isNews) return;
    for (const column of MONEY_COLUMNS) {
      const text = row.text(column);
      if (amount < 1000 && BELOW_A_THOUSAND.test(text)) this.#small ??= { text, ...row.placeOf(column) };
      else if (MILLIONS.test(text)) this.#millions = text;
      // Thousands with no mark at all were never grouped in the first place.
      else if (THOUSANDS_WITH_ZERO.test(text) || /^-?\d{4,6}$/.test(text)) this.#isRuledOut = true;
    }
  }

  problem(): Problem | undefined {
    if (this.#isRuledOut || !this.#millions || !this.#small) return undefined;
    const { text, ...place } = this.#small;
    const problem = `${quoted(text)} stands beside ${quoted(this.#millions)}, so a spreadsheet seems to have dropped its thousands. Send the file as it was exported. If the amount is right, write it as "${text} ₫".`;
    return { problem, ...place };
  }
}
