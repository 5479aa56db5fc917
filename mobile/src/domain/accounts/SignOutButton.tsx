import { type ReactElement, useEffect, useState } from 'react';
import { Button, Notice } from '@/components';
import { navigationTexts } from '@/constants/texts/navigation';
import { sessionTexts } from '@/constants/texts/session';
import { useScreenActive } from '@/lib/screen-activity';
import { useUser } from '@/lib/session';
import { useTexts } from '@/lib/texts';
import { hasKeptWork } from '@/lib/user-storage';
import { signOut } from './session';

/** Says beforehand if signing out would discard something. */
export function SignOutButton(): ReactElement {
  const t = useTexts(sessionTexts);
  const navigation = useTexts(navigationTexts);
  const { id } = useUser();
  const isShown = useScreenActive();
  const [hasUnsent, setHasUnsent] = useState(false);
  useEffect(() => {
    if (isShown) void hasKeptWork(id).then(setHasUnsent);
  }, [id, isShown]);
  return (
    <>
      {hasUnsent && <Notice tone="warning" text={t.unsentWarning} />}
      <Button
        kind="outline"
        icon="log-out-outline"
        label={navigation.signOut}
        onPress={() => void signOut()}
      />
    </>
  );
}
