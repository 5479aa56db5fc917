import { FILE_TYPES, type FileFormat } from '@merchant-payments/core';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface Delivery {
  url: string;
  fileName: string;
  format: FileFormat;
}

const APPLE_TYPES: Record<FileFormat, string> = {
  csv: 'public.comma-separated-values-text',
  xlsx: 'org.openxmlformats.spreadsheetml.sheet',
};

/** Opens the system's share sheet. The copy stays until the next one, since the chosen app may read it later. */
export async function deliverFile({ url, fileName, format }: Delivery): Promise<void> {
  const folder = new Directory(Paths.cache, 'reconciliation');
  if (folder.exists) folder.delete();
  folder.create();
  const copy = await File.downloadFileAsync(url, new File(folder, fileName));
  await shareAsync(copy.uri, {
    mimeType: FILE_TYPES[format],
    UTI: APPLE_TYPES[format],
    dialogTitle: fileName,
  });
}
