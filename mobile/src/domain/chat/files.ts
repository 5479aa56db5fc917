import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { tokens } from '@/lib/api/tokens';

export interface PickedFile {
  uri: string;
  name: string;
}

/** A phone's networking reads the file itself, from its address. */
export async function asFormPart(file: PickedFile): Promise<Blob> {
  return { ...file, type: 'application/octet-stream' } as unknown as Blob;
}

/** Hands an attachment to the share sheet, from where it can be viewed or saved. */
export async function openAttachment(
  url: string,
  { name, contentType }: { name: string; contentType: string },
): Promise<void> {
  const headers = { Authorization: `Bearer ${tokens.access()}` };
  const file = await File.downloadFileAsync(url, new File(Paths.cache, name), { headers, idempotent: true });
  await shareAsync(file.uri, { mimeType: contentType });
}
