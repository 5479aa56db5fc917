import { FILE_TYPES, type FileFormat } from '@merchant-payments/core';
import { download } from '@/lib/download';

interface Delivery {
  url: string;
  fileName: string;
  format: FileFormat;
}

const APPLE_TYPES: Record<FileFormat, string> = {
  csv: 'public.comma-separated-values-text',
  xlsx: 'org.openxmlformats.spreadsheetml.sheet',
};

export function deliverFile({ url, fileName, format }: Delivery): Promise<void> {
  return download({ url, fileName, mimeType: FILE_TYPES[format], appleType: APPLE_TYPES[format] });
}
