import type { Page, ReconFile } from '@merchant-payments/core/api';
import { type PagedResult, usePagedCall } from '@/lib/api/hooks';

// A link is a secret, so it stays out of the cached list and is asked for when a file is opened.
const LIST = { query: { links: 'false', limit: 10 } };
const POLL_MS = { queued: 1500, idle: 60_000 };

const pollMs = (page: Page<ReconFile> | undefined): number =>
  page?.items.some((file) => file.status === 'queued') ? POLL_MS.queued : POLL_MS.idle;

/** The newest files first. It keeps asking while one is being made. */
export function useFiles(): PagedResult<ReconFile> {
  return usePagedCall('GET /recon-files', LIST, { pollMs });
}
