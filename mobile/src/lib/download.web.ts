import { MINUTE_MS } from '@merchant-payments/core';
import { http } from './api/client';
import type { Download } from './download';

/** A link cannot carry a token, so such a file is fetched first and saved from memory. */
async function fetched(url: string): Promise<string> {
  const { data } = await http.get<Blob>(url, { baseURL: '', responseType: 'blob', timeout: 2 * MINUTE_MS });
  const objectUrl = URL.createObjectURL(data);
  setTimeout(() => URL.revokeObjectURL(objectUrl), MINUTE_MS);
  return objectUrl;
}

/** The browser saves a signed link straight to disk, however large its file is. */
export async function download({ url, fileName, needsToken }: Download): Promise<void> {
  const href = needsToken ? await fetched(url) : url;
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
}
