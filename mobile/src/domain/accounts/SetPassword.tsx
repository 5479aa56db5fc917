import type { LinkPurpose } from '@merchant-payments/core';
import { type ReactElement, useEffect, useState } from 'react';
import { Button, CentredCard, Notice, SkeletonRows } from '@/components';
import { accountTexts } from '@/constants/texts/accounts';
import { commonTexts } from '@/constants/texts/common';
import { useAddress } from '@/lib/address';
import { call } from '@/lib/api/client';
import { isRefusal } from '@/lib/api/errors';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';
import { showSignIn } from './arrival';
import { type Owner, SetPasswordForm } from './SetPasswordForm';

/** Where an invitation or a reset link leads. The link is checked first, so that nobody types into a dead one. */
export function SetPassword({ purpose }: { purpose: LinkPurpose }): ReactElement {
  const t = useTexts(accountTexts);
  const common = useTexts(commonTexts);
  const format = useFormat();
  const [{ token = '' }] = useAddress();
  const [link, setLink] = useState<{ owner?: Owner; error?: unknown }>();

  useEffect(() => {
    if (link) return;
    call('POST /auth/link', { body: { token } }).then(
      (owner) => setLink({ owner }),
      (error: unknown) => setLink({ error }),
    );
  }, [link, token]);

  if (link?.owner)
    return (
      <SetPasswordForm
        purpose={purpose}
        token={token}
        owner={link.owner}
        onDeadLink={(error) => setLink({ error })}
      />
    );
  if (isRefusal(link?.error, 'invalid_link', 'invalid_request')) {
    return (
      <CentredCard title={t.linkExpired} subtitle={t.links[purpose].expiredHint}>
        <Button label={t.getNewLink} to={{ screen: 'forgot-password' }} />
        <Button kind="plain" label={t.backToSignIn} onPress={showSignIn} />
      </CentredCard>
    );
  }
  return (
    <CentredCard title={t.links[purpose].title}>
      {link ? (
        <>
          <Notice tone="negative" text={format.error(link.error)} />
          <Button icon="refresh" label={common.retry} onPress={() => setLink(undefined)} />
        </>
      ) : (
        <SkeletonRows count={2} />
      )}
    </CentredCard>
  );
}
