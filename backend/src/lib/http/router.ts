import type { Role } from '@merchant-payments/core';
import {
  type Call,
  type CallName,
  type CallReply,
  type Calls,
  CALLS,
  type ParsedInput,
} from '@merchant-payments/core/api';
import type { FastifyInstance, FastifyReply, FastifyRequest, FastifySchema, HTTPMethods } from 'fastify';
import type { Context } from '../context';
import {
  EVERY_UNIT,
  type ProviderVisibility,
  type Viewer,
  type Visibility,
  visibleTo,
  wholeUnit,
} from '../visibility';
import { admit, type Authenticate } from './access';
import type { KeyAccess } from './keys';
import { inShareOfUnit } from './shares';

declare module 'fastify' {
  interface FastifyRequest {
    viewer: Viewer | undefined;
  }
  interface FastifyContextConfig {
    /** The call in the contract that this route serves. */
    call?: Call;
  }
}

interface SignedIn {
  viewer: Viewer;
  /** What the viewer may see, narrowed to the `scope` or `branch` of the query or the `scope` of the body. */
  visible: Visibility;
}

interface WithKey {
  /** The unit that the `unitId` of the query or the body names, or else every unit. */
  visible: ProviderVisibility;
}

type Asker<Access> = Access extends 'user' | readonly Role[]
  ? SignedIn
  : Access extends KeyAccess
    ? WithKey
    : unknown;

export type Input<Name extends CallName> = ParsedInput<Name> & {
  request: FastifyRequest;
  reply: FastifyReply;
} & Asker<Calls[Name]['access']>;

/** Serves one call of the contract in core, which says how it is validated and who may make it. */
export type Route = <Name extends CallName>(
  name: Name,
  handler: (input: Input<Name>) => Promise<CallReply<Name>> | CallReply<Name>,
) => void;

export function createRouter(app: FastifyInstance, context: Context, authenticate: Authenticate): Route {
  app.decorateRequest('viewer', undefined);
  app.addHook('onRoute', ({ url, config }) => {
    if (url.startsWith('/api') && !config?.call?.access) throw new Error(`${url} declares no access rule`);
  });
  return (name, handler) => {
    const call: Call = CALLS[name];
    if (call.access === 'sandbox' && !context.config.SANDBOX) return;
    const [method, path] = name.split(' ') as [HTTPMethods, string];
    void app.register(async (scope) => {
      if (call.upload === 'file') leaveBodyAsStream(scope);
      scope.route({
        method,
        url: `/api${path}`,
        config: { call },
        bodyLimit: call.maxBodyBytes,
        schema: schemaOf(call),
        // Before the body is read, so that a stranger cannot make the server parse anything.
        onRequest: async (request) => {
          if (!hasBody(request)) delete request.raw.headers['content-type'];
          request.viewer = await admit(context, authenticate, call, request);
        },
        handler: (request, reply) => {
          const { params, query, headers, body, viewer } = request;
          const handle = async (): Promise<unknown> => {
            const visible = await visibilityOf(context, call, request);
            return handler({ params, query, headers, body, request, reply, viewer, visible } as never);
          };
          return viewer ? inShareOfUnit(context, { call, method, viewer }, handle) : handle();
        },
      });
    });
  };
}

/** Many clients label every request as JSON, and Fastify would refuse one that has nothing in it. */
function hasBody({ headers }: FastifyRequest): boolean {
  return 'transfer-encoding' in headers || Number(headers['content-length']) > 0;
}

async function visibilityOf(
  { db }: Context,
  call: Call,
  request: FastifyRequest,
): Promise<ProviderVisibility | undefined> {
  if (call.access === 'public') return undefined;
  const query = (call.query && request.query) as
    { scope?: string; branch?: string; unitId?: string } | undefined;
  const body = (call.body && request.body) as { scope?: string; unitId?: string } | undefined;
  if (request.viewer) return visibleTo(db, request.viewer, query?.branch ?? query?.scope ?? body?.scope);
  const unitId = query?.unitId ?? body?.unitId;
  return unitId ? wholeUnit(unitId) : EVERY_UNIT;
}

function schemaOf({
  summary,
  access,
  needsPassword,
  params,
  query,
  headers,
  body,
  reply,
}: Call): FastifySchema {
  const parts = { params, querystring: query, headers, body, response: reply && { 200: reply } };
  return {
    summary,
    description: `Access: ${String(access)}${needsPassword ? ', with a recent password' : ''}`,
    security: access === 'public' ? [] : [{ bearer: [] }],
    ...Object.fromEntries(Object.entries(parts).filter(([, schema]) => schema)),
  } as FastifySchema;
}

/** A file is sent with any content type. The handler reads `request.raw`, and applies its own size limit. */
function leaveBodyAsStream(scope: FastifyInstance): void {
  // Fastify refuses a malformed type, such as "csv", before it looks for a parser.
  scope.addHook('onRequest', async (request) => void delete request.raw.headers['content-type']);
  scope.removeAllContentTypeParsers();
  scope.addContentTypeParser('*', (_request, _payload, done) => done(null));
}
