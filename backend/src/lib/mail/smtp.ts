import { createTransport, type Transporter } from 'nodemailer';

const TIMEOUT_MS = 10_000;
const LOOPBACK = /^(?:localhost|127(?:\.\d+){3}|\[::1\])$/i;
/** A mail server also turns a recipient away when it does not trust us, which the operator can mend. */
const ABOUT_US = /relay(?:ing)? (?:access )?(?:denied|not)|(?:unable|permitted) to relay|authenticat|sender/i;

/** Mail holds links that set passwords, so it leaves this machine only under TLS, whatever the address asks for. */
export function securedUrl(address: string): URL {
  const url = new URL(address);
  if (!LOOPBACK.test(url.hostname)) url.searchParams.set('requireTLS', 'true');
  return url;
}

export function smtpTransport(url: URL, from: string): Transporter {
  return createTransport(
    { url: url.href, connectionTimeout: TIMEOUT_MS, greetingTimeout: TIMEOUT_MS, socketTimeout: TIMEOUT_MS },
    { from },
  );
}

/** The recipient was refused for good, so another try is no use. */
export function isBounce(error: unknown): boolean {
  const {
    command,
    responseCode = 0,
    response = '',
  } = error as { command?: string; responseCode?: number; response?: string };
  return (command === 'RCPT TO' || command === 'DATA') && responseCode >= 550 && !ABOUT_US.test(response);
}
