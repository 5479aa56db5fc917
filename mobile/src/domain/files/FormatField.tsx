import type { FileFormat } from '@merchant-payments/core';
import type { ReactElement } from 'react';
import { ChoiceChips, Labelled } from '@/components';
import { fileTexts } from '@/constants/texts/recon-files';
import { optionsOf } from '@/lib/filters';
import { useTexts } from '@/lib/texts';

interface Props {
  value: FileFormat;
  /** What each format holds. */
  hints: Record<FileFormat, string>;
  onChange(format: FileFormat): void;
}

export function FormatField({ value, hints, onChange }: Props): ReactElement {
  const t = useTexts(fileTexts);
  return (
    <Labelled label={t.format} hint={hints[value]}>
      <ChoiceChips label={t.format} options={optionsOf(t.formats)} value={value} onChange={onChange} />
    </Labelled>
  );
}
