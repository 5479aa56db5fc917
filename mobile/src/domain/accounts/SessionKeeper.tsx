import { MINUTE_MS } from '@merchant-payments/core';
import { onlineManager } from '@tanstack/react-query';
import { type ReactElement, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { Button, Sheet, Text } from '@/components';
import { sessionTexts } from '@/constants/texts/session';
import { activity } from '@/lib/activity';
import { call } from '@/lib/api/client';
import { useTexts } from '@/lib/texts';
import { minutesAndSeconds, TICK_MS } from './countdown';
import { endSession } from './session';

const WARNING_MS = 2 * MINUTE_MS;
const CHECK_IN_MS = MINUTE_MS;

/**
 * Typing and scrolling make no requests, so the server is told of them, at most once a minute. Without any, it is
 * still asked each minute: the reply brings a change of role, and the request renews the token when that is due.
 */
function checkInWithServer(): () => void {
  const last = { askedAtMs: Date.now(), toldAtMs: Date.now(), toldOfMs: 0 };
  return () => {
    const activeAtMs = activity.lastAtMs();
    // The server takes a report as activity now, so one from before a sleep is not sent.
    const isRecent = Date.now() - activeAtMs < 2 * CHECK_IN_MS;
    const hasNews = isRecent && activeAtMs > last.toldOfMs && Date.now() - last.toldAtMs >= CHECK_IN_MS;
    if (!onlineManager.isOnline() || (!hasNews && Date.now() - last.askedAtMs < CHECK_IN_MS)) return;
    last.askedAtMs = Date.now();
    if (hasNews) last.toldAtMs = Date.now();
    call('GET /me', {}, { background: !hasNews }).then(
      () => hasNews && (last.toldOfMs = activeAtMs),
      // It is tried again in a minute, and a 401 has already ended the session.
      () => undefined,
    );
  };
}

/** Keeps the session alive while the person is active, warns before the idle time-out, and applies it. */
export function SessionKeeper(): ReactElement {
  const t = useTexts(sessionTexts);
  const [warnedMsLeft, setWarnedMsLeft] = useState<number>();

  useEffect(() => {
    const checkIn = checkInWithServer();
    const check = (): void => {
      const msLeft = activity.msLeft();
      if (msLeft <= 0) return void endSession('idle');
      setWarnedMsLeft(msLeft <= WARNING_MS ? msLeft : undefined);
      checkIn();
    };
    const timer = setInterval(check, TICK_MS);
    // Timers stand still in the background.
    const returning = AppState.addEventListener('change', check);
    return () => {
      clearInterval(timer);
      returning.remove();
    };
  }, []);

  const stay = (): void => {
    activity.note();
    setWarnedMsLeft(undefined);
  };
  return (
    <Sheet
      open={warnedMsLeft !== undefined}
      title={t.stillThere}
      onClose={stay}
      footer={<Button label={t.stay} onPress={stay} />}
    >
      <Text>{t.idleWarning}</Text>
      <Text role="timer" variant="title" tabular align="center">
        {minutesAndSeconds(warnedMsLeft ?? 0)}
      </Text>
    </Sheet>
  );
}
