import { MINUTE_MS } from '@merchant-payments/core';
import { http } from '@/lib/api/client';
import type * as phone from './files';

export const asFormPart: typeof phone.asFormPart = async ({ uri }) => (await fetch(uri)).blob();

/** A link cannot carry the token, so the file is fetched first and then saved from memory. */
export const openAttachment: typeof phone.openAttachment = async (url, { name }) => {
  const { data } = await http.get<Blob>(url, { baseURL: '', responseType: 'blob', timeout: 2 * MINUTE_MS });
  const href = URL.createObjectURL(data);
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), MINUTE_MS);
};
