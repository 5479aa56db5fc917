import { ATTACHMENT_TYPES, MAX_ATTACHMENT_BYTES, MINUTE_MS } from '@merchant-payments/core';
import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { type ImagePickerAsset, launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
import { chatTexts } from '@/constants/texts/chat';
import { http } from './api/client';
import { isRefusal } from './api/errors';
import { useFormat } from './format';
import { useTexts } from './texts';

export interface PickedFile {
  uri: string;
  name: string;
}

/** The short side is what keeps text readable, however long a screenshot is. Safari draws no larger area. */
const SHRUNK = { shortSidePixels: 2048, areaPixels: 16_000_000, quality: 0.8 };
const UPLOAD_TIMEOUT_MS = 2 * MINUTE_MS;

/** A fault of the file itself, which sending again cannot mend. */
class BadFile extends Error {
  constructor(readonly problem: 'fileTooLarge' | 'fileWrongType') {
    super(problem);
  }
}

async function asJpeg(uri: string, width: number): Promise<string> {
  const image = await ImageManipulator.manipulate(uri)
    .resize({ width: Math.floor(width) })
    .renderAsync();
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: SHRUNK.quality, base64: true });
  const excess = (0.75 * (saved.base64?.length ?? 0)) / MAX_ATTACHMENT_BYTES;
  return excess > 1 ? asJpeg(uri, (0.95 * width) / Math.sqrt(excess)) : saved.uri;
}

function shrink({ uri, width, height }: ImagePickerAsset): Promise<string> {
  const scale = Math.min(
    1,
    SHRUNK.shortSidePixels / Math.min(width, height),
    Math.sqrt(SHRUNK.areaPixels / (width * height)),
  );
  return asJpeg(uri, scale * width);
}

/** Undefined if the user chose nothing. A picture that is too large, or in a phone's own format, becomes a JPEG. */
export async function pickImage(): Promise<PickedFile | undefined> {
  try {
    const asset = (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets?.[0];
    if (!asset) return undefined;
    const fits =
      (asset.fileSize ?? Infinity) <= MAX_ATTACHMENT_BYTES && ATTACHMENT_TYPES.includes(asset.mimeType ?? '');
    return { uri: fits ? asset.uri : await shrink(asset), name: asset.fileName ?? 'image' };
  } catch {
    throw new BadFile('fileWrongType');
  }
}

export async function pickPdf(): Promise<PickedFile | undefined> {
  const asset = (await getDocumentAsync({ type: 'application/pdf', base64: false })).assets?.[0];
  if ((asset?.size ?? 0) > MAX_ATTACHMENT_BYTES) throw new BadFile('fileTooLarge');
  return asset && { uri: asset.uri, name: asset.name };
}

/** A browser sends the file's content. A phone's networking reads the file itself, from its address. */
async function asFormPart(file: PickedFile): Promise<Blob> {
  if (Platform.OS === 'web') return (await fetch(file.uri)).blob();
  return { ...file, type: 'application/octet-stream' } as unknown as Blob;
}

export async function upload<Reply>(path: string, file: PickedFile, signal?: AbortSignal): Promise<Reply> {
  const form = new FormData();
  form.append('file', await asFormPart(file), file.name);
  try {
    return (
      await http.postForm<Reply>(path, form, {
        timeout: UPLOAD_TIMEOUT_MS,
        signal,
      })
    ).data;
  } catch (error) {
    if (isRefusal(error, 'too_large')) throw new BadFile('fileTooLarge');
    throw isRefusal(error, 'invalid_request') ? new BadFile('fileWrongType') : error;
  }
}

/** Why choosing or uploading a file failed, in words for the user. */
export function useUploadProblem(error: unknown): string | undefined {
  const t = useTexts(chatTexts);
  const format = useFormat();
  return error instanceof BadFile ? t[error.problem] : error ? format.error(error) : undefined;
}
