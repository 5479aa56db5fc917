import type { Delivery } from './deliver-file';

/** The browser saves it straight to disk, however large it is. */
export async function deliverFile({ url, fileName }: Delivery): Promise<void> {
  Object.assign(document.createElement('a'), { href: url, download: fileName }).click();
}
