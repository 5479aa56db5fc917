import { destination, type Logger, pino } from 'pino';
import type { Config } from './config';

const MAX_CAUSES = 3;
const MAX_UNWRITTEN_BYTES = 16 * 1024 * 1024;
const SECRETS = [
  // A card number, with or without separators. A UUID's digits are not one.
  /(?<![\w-])\d(?:[ -]?\d){11,18}(?![\w-])/g,
  /(?<=Bearer )\S+/gi,
  /(?<=(?:token|signature|password)=)[^\s&]+/gi,
  // The password in a URL.
  /(?<=:\/\/[^\s:/@]{0,100}:)[^\s@/]+(?=@)/g,
];

function withoutSecrets(text: string): string {
  return SECRETS.reduce((rest, secret) => rest.replace(secret, '[redacted]'), text);
}

/** Only these fields are logged: a database error's others hold the row, and an HTTP client's the request. */
export function loggedError(error: unknown, depth = 0): object {
  if (!(error instanceof Error)) return { message: withoutSecrets(String(error)) };
  const { code, constraint, table } = error as { code?: unknown; constraint?: string; table?: string };
  // PostgreSQL's data exceptions (class 22) and JSON's parser quote the value that they could not read.
  const quotesValue = /^22\w{3}$/.test(String(code)) || error instanceof SyntaxError;
  return {
    type: error.name,
    message: withoutSecrets(quotesValue ? error.message.replace(/".*"/s, '"[redacted]"') : error.message),
    code,
    constraint,
    table,
    stack: error.stack
      ?.replace(error.message, '')
      .match(/^ +at .*/gm)
      ?.join('\n'),
    cause: error.cause && depth < MAX_CAUSES ? loggedError(error.cause, depth + 1) : undefined,
  };
}

export function createLog(config: Config): Logger {
  // Lines are written off the event loop. If nobody reads them, those past the buffer are dropped.
  const output = destination({ sync: false, maxLength: MAX_UNWRITTEN_BYTES });
  return pino(
    {
      level: config.LOG_LEVEL,
      // The framework's own lines would name the address, which may hold a token.
      serializers: { err: loggedError, req: ({ method }: { method?: string }) => ({ method }) },
    },
    output,
  );
}
