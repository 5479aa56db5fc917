import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { tokens } from './api/tokens';

export interface Download {
  url: string;
  fileName: string;
  mimeType: string;
  /** Apple's name for the type, where the file's ending is not enough. */
  appleType?: string;
  /** The link is not signed, so it takes the user's token. Only for our own server. */
  needsToken?: boolean;
}

/** Opens the system's share sheet. The copy stays until the next one, since the chosen app may read it later. */
export async function download({ url, fileName, mimeType, appleType, needsToken }: Download): Promise<void> {
  const folder = new Directory(Paths.cache, 'downloads');
  if (folder.exists) folder.delete();
  folder.create();
  const headers = needsToken ? { Authorization: `Bearer ${tokens.access()}` } : undefined;
  const copy = await File.downloadFileAsync(url, new File(folder, fileName), { headers });
  await shareAsync(copy.uri, { mimeType, UTI: appleType, dialogTitle: fileName });
}
