export const MAX_MESSAGE_CHARACTERS = 4000;
export const MAX_ATTACHMENT_BYTES = 5 * 1024 * 1024;

/** SVG is left out because it can carry scripts. */
export const ATTACHMENT_TYPES: readonly string[] = [
  'image/jpeg',
  'image/png',
  'image/gif',
  'image/webp',
  'application/pdf',
];
