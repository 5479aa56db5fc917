import { type ReactElement, type ReactNode, useState } from 'react';
import { commonTexts } from '@/constants/texts/common';
import { useTexts } from '@/lib/texts';
import { Button } from '../buttons/Button';
import { Chip } from '../buttons/Chip';
import { Sheet } from '../sheets/Sheet';

interface Props {
  name: string;
  /** The filter's value in words, while it is set. */
  summary: string | undefined;
  children: ReactNode;
}

/** The chip of a filter that is typed, with its fields in a sheet. */
export function SheetChip({ name, summary, children }: Props): ReactElement {
  const { done } = useTexts(commonTexts);
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <>
      <Chip
        label={summary ?? name}
        selected={!!summary}
        trailingIcon="chevron-down"
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} title={name} onClose={close} footer={<Button label={done} onPress={close} />}>
        {children}
      </Sheet>
    </>
  );
}
