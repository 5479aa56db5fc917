import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { tokens } from './api/tokens';
import { fileToShare } from './cached-files';

export interface Download {
  url: string;
  fileName: string;
  mimeType: string;
  /** Apple's name for the type, where the file's ending is not enough. */
  appleType?: string;
  /** The link is not signed, so it takes the user's token. Only for our own server. */
  needsToken?: boolean;
}

/** Opens the system's share sheet. */
export async function download({ url, fileName, mimeType, appleType, needsToken }: Download): Promise<void> {
  const headers = needsToken ? { Authorization: `Bearer ${tokens.access()}` } : undefined;
  const copy = await File.downloadFileAsync(url, fileToShare(fileName), { headers });
  await shareAsync(copy.uri, { mimeType, UTI: appleType, dialogTitle: fileName });
}
