import { type ReactElement, useId } from 'react';
import { InputBox, type Props as InputProps } from './InputBox';
import { Labelled, type LabelProps } from './Labelled';

export type Props = LabelProps & Omit<InputProps, 'invalid'>;

export function TextField({ label, hint, error, aside, ...input }: Props): ReactElement {
  const noteId = useId();
  return (
    <Labelled label={label} hint={hint} error={error} aside={aside} noteId={noteId}>
      <InputBox
        aria-label={label}
        aria-describedby={error || hint ? noteId : undefined}
        invalid={!!error}
        {...input}
      />
    </Labelled>
  );
}
