import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@merchant-payments/core';
import Fastify, { type FastifyBaseLogger, type FastifyInstance, LogController } from 'fastify';
import { z } from 'zod';
import type { Context } from '../context';
import { invalidInput, Refusal } from '../errors';
import { replyWithFailure } from './failures';

/** Room for a batch of 1,000 reports with every field at its longest. */
const BODY_LIMIT_BYTES = 2 * 1024 * 1024;
/** For a whole request to arrive, a file of 500 MB included. */
const RECEIVE_TIMEOUT_MS = 30 * MINUTE_MS;
/** A reference of 100 characters, each of which may be escaped in a path. */
const PARAMETER_LIMIT = 1200;

/** Compiling every call's schemas beforehand would slow the start. */
function compiledOnUse(schema: z.ZodType): () => z.ZodType {
  let compiled: z.ZodType | undefined;
  return () => (compiled ??= z.compile(schema));
}

export function createApp(context: Context): FastifyInstance {
  const app = Fastify({
    loggerInstance: context.log as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
    // While it stops, a server still answers what reaches it, and closes the connection after.
    return503OnClosing: false,
    trustProxy: context.config.TRUST_PROXY ?? false,
    genReqId: () => randomUUID(),
    requestTimeout: RECEIVE_TIMEOUT_MS,
    bodyLimit: BODY_LIMIT_BYTES,
    routerOptions: { maxParamLength: PARAMETER_LIMIT },
    frameworkErrors: replyWithFailure,
  });
  app.setValidatorCompiler<z.ZodType>(({ schema, httpPart }) => {
    const compiled = compiledOnUse(schema);
    return (input) => {
      const parsed = compiled().safeParse(input);
      return parsed.success
        ? { value: parsed.data }
        : { error: new Refusal(invalidInput(parsed.error, httpPart ?? '')) };
    };
  });
  // Parsing a reply drops any field that its schema does not name, so nothing leaks by accident.
  app.setSerializerCompiler<z.ZodType>(({ schema }) => {
    const compiled = compiledOnUse(schema);
    return (reply) => JSON.stringify(compiled().parse(reply));
  });
  app.setErrorHandler(replyWithFailure);
  return app;
}
