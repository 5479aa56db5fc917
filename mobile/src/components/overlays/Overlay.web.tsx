import type { ReactElement } from 'react';
import { Modal } from 'react-native';
import type { Props } from './Overlay';

// A browser stacks any number of dialogs, so it needs no host.
export { Fragment as OverlayHost } from 'react';

export function Overlay({ label, onClose, children }: Props): ReactElement {
  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}
