import { useState } from 'react';

/**
 * A form over a record that others may change meanwhile. Untouched fields follow the record, and `edits` holds only
 * the touched ones: send those, and nobody else's change is undone.
 */
export function useEdits<Fields extends object>(
  record: Fields,
): { fields: Fields; edits: Partial<Fields>; edit(changes: Partial<Fields>): void } {
  const [edits, setEdits] = useState<Partial<Fields>>({});
  const differs = ([name, value]: [string, unknown]): boolean => value !== record[name as keyof Fields];
  return {
    fields: { ...record, ...edits },
    edits,
    edit: (changes) =>
      setEdits(
        Object.fromEntries(Object.entries({ ...edits, ...changes }).filter(differs)) as Partial<Fields>,
      ),
  };
}
