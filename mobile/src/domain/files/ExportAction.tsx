import { type ReactElement, useState } from 'react';
import { Button } from '@/components';
import { fileTexts } from '@/constants/texts/recon-files';
import { useRoom } from '@/lib/room';
import { useTexts } from '@/lib/texts';
import { ExportSheet, type Props as SheetProps } from './ExportSheet';

/** In less room, the filters beside it need the space more. */
const LABEL_ROOM = 900;

/** For the `action` of a `FilterBar`, or the `actions` of a pane. */
export function ExportAction(props: Omit<SheetProps, 'onClose'>): ReactElement {
  const t = useTexts(fileTexts);
  const [open, setOpen] = useState(false);
  const iconOnly = useRoom() < LABEL_ROOM;
  return (
    <>
      <Button
        slim
        kind="outline"
        iconOnly={iconOnly}
        icon="download-outline"
        label={t.export}
        onPress={() => setOpen(true)}
      />
      {open && <ExportSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
