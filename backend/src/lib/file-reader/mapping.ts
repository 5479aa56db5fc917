import type { FileMapping } from '@merchant-payments/core/api';
import {
  type MappedValue,
  mappedValueOf,
  type NamedColumn,
  namedColumnOf,
} from '@merchant-payments/core/file-words';

/** What the sender says of a file, parsed. */
export interface Mapping extends Pick<FileMapping, 'ignore' | 'dates' | 'totals'> {
  columns: NamedColumn[];
  values: MappedValue[];
}

export function parseMapping({ column, value, ignore, dates, totals }: FileMapping): Mapping {
  const columns = column.flatMap((text) => namedColumnOf(text) ?? []);
  return { columns, values: value.flatMap((text) => mappedValueOf(text) ?? []), ignore, dates, totals };
}
