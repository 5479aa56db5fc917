import { lazy, type ReactElement, type ReactNode, Suspense, useState } from 'react';
import { OverlayHost } from '@/components';
import { CrashBoundary } from '@/components/feedback/CrashBoundary';
import { usePasswordRequests } from '@/domain/accounts/password-request';
import { SessionKeeper } from '@/domain/accounts/SessionKeeper';
import { useUser } from '@/lib/session';

const PasswordAgainSheet = lazy(async () => ({
  default: (await import('./later-screens')).PasswordAgainSheet,
}));
const RequiredTwoStep = lazy(async () => ({ default: (await import('./later-screens')).RequiredTwoStep }));

export function PasswordPrompt(): ReactNode {
  const isAsked = usePasswordRequests((waiting) => waiting.length > 0);
  return (
    isAsked && (
      <CrashBoundary>
        <Suspense>
          <PasswordAgainSheet />
        </Suspense>
      </CrashBoundary>
    )
  );
}

/** Stands in for the app until a required two-step sign-in is set up, and its recovery codes have been seen. */
export function TwoStepGate({ children }: { children: ReactElement }): ReactElement {
  const { twoStepNeeded } = useUser();
  const [isSettingUp, setSettingUp] = useState(false);
  if (!twoStepNeeded && !isSettingUp) return children;
  return (
    <OverlayHost>
      <CrashBoundary>
        <Suspense>
          <RequiredTwoStep isSettingUp={isSettingUp} onSettingUp={setSettingUp} />
        </Suspense>
      </CrashBoundary>
      <SessionKeeper />
      <PasswordPrompt />
    </OverlayHost>
  );
}
