import { createContext, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useLayout } from '@/lib/layout';
import { RoomContext, useRoom } from '@/lib/room';
import type { Selection } from '@/lib/selection';
import { CrashBoundary } from '../feedback/CrashBoundary';
import { Panes } from './Panes';

interface Props {
  /** From `useSelection`. */
  selection: Selection;
  /** A `DetailPane` for the chosen row. It is mounted anew for each row. */
  detail(key: string): ReactNode;
  /** A fixed `Screen` with the filters and the `DataList`. */
  children: ReactNode;
}

export const CloseDetailContext = createContext<(() => void) | undefined>(undefined);

const PANE = { share: 0.3, min: 360, max: 520 };

/**
 * A list, which has the whole width until a row is chosen. Its detail is then beside it where there is room, and over it
 * elsewhere. Both panes stay mounted in the same place at every width,
 * which is what keeps scroll positions and half-typed text through a rotation.
 */
export function ListDetail({ selection, detail, children }: Props): ReactElement {
  const { split } = useLayout();
  const { width } = useWindowDimensions();
  const { selected, close } = selection;
  const paneWidth = Math.round(Math.min(PANE.max, Math.max(PANE.min, width * PANE.share)));
  const room = useRoom();
  const beside = split && !!selected;
  return (
    <Panes
      besideWidth={beside ? paneWidth : undefined}
      onBack={close}
      list={<RoomContext value={beside ? room - paneWidth : room}>{children}</RoomContext>}
      detail={
        !!selected && (
          <CloseDetailContext value={close}>
            <RoomContext value={beside ? paneWidth : room}>
              <CrashBoundary key={selected}>{detail(selected)}</CrashBoundary>
            </RoomContext>
          </CloseDetailContext>
        )
      }
    />
  );
}
