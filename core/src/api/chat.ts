import { z } from 'zod';
import { MAX_MESSAGE_CHARACTERS } from '../chat';
import { defineCalls } from './contract';
import { count, done, exactText, id, idParams, money, pageOf, paging, time, typedText } from './fields';

const senderKind = z.enum(['unit', 'provider']);
export type SenderKind = z.infer<typeof senderKind>;

/** A branch's thread, or without `branchId` the unit's. */
export const threadAddress = z.object({ unitId: id, branchId: id.nullable().default(null) });
export type ThreadAddress = z.infer<typeof threadAddress>;

const attachment = z.object({ name: z.string(), contentType: z.string(), sizeBytes: count });
const uploadedAttachment = attachment.extend({ url: z.string() });
export type UploadedAttachment = z.infer<typeof uploadedAttachment>;

export const chatMessage = z.object({
  id,
  clientId: z.string(),
  unitId: id,
  branchId: id.nullable(),
  /** Its place in the thread, from 1. */
  position: count,
  senderKind,
  senderUserId: id.nullable(),
  senderName: z.string().nullable(),
  /** Written by a program, not a person. */
  automatic: z.boolean(),
  body: z.string(),
  attachmentUrl: z.string().nullable(),
  attachment: attachment.nullable(),
  transactionId: id.nullable(),
  transaction: z.object({ gatewayRef: z.string(), orderId: z.string(), amount: money }).nullable(),
  sentAt: time,
  readAt: time.nullable(),
  localState: z.enum(['sent', 'pending', 'failed']),
});
export type ChatMessage = z.infer<typeof chatMessage>;

export const chatThread = z.object({
  unitId: id,
  branchId: id.nullable(),
  unitName: z.string(),
  branchName: z.string().nullable(),
  lastMessageAt: time,
  /** The unit's messages that the provider has not read. */
  unread: count,
});
export type ChatThread = z.infer<typeof chatThread>;

export const clientId = exactText(1, 100);

const content = z.object({
  body: typedText(0, MAX_MESSAGE_CHARACTERS).default(''),
  transactionId: id.nullish(),
  attachmentUrl: exactText(1, 500).nullish(),
});

const notEmpty = z.refine<z.infer<typeof content>>(
  ({ body, transactionId, attachmentUrl }) => body || transactionId || attachmentUrl,
  { path: ['body'], error: 'must not be empty in a message with no payment or attachment' },
);

export const messageDraft = content.extend({ clientId }).check(notEmpty);
export type MessageDraft = z.infer<typeof messageDraft>;

/** Without `position`, the whole thread has been read. */
export const readMark = z.object({ position: z.int32().min(1).optional() });

export const chatCalls = defineCalls({
  'GET /chat/messages': {
    summary: "The user's thread with the provider",
    access: 'user',
    query: z.object(paging),
    reply: pageOf(chatMessage),
  },
  'GET /chat/unread': {
    summary: "How many of the provider's messages nobody in the user's thread has read",
    access: 'user',
    reply: z.object({ count }),
  },
  'POST /chat/attachments': {
    summary: 'Upload an image or PDF of at most 5 MB, in the multipart field "file"',
    access: 'user',
    upload: 'multipart',
    reply: uploadedAttachment,
  },
  'GET /chat/attachments/:id': {
    summary: 'Download an attachment, as a user of its thread or as the provider',
    access: 'user-or-support',
    params: idParams,
  },
  'GET /provider/chat/threads': {
    summary: 'Threads, the most recently written in first',
    access: 'support',
    query: z.object({ unitId: id.optional(), ...paging }),
    reply: pageOf(chatThread),
  },
  'GET /provider/chat/messages': {
    summary: "A branch's thread, or without branchId the unit's",
    access: 'support',
    query: threadAddress.extend(paging),
    reply: pageOf(chatMessage),
  },
  'POST /provider/chat/messages': {
    summary: 'Write in a thread. With a clientId, sending again is harmless',
    access: 'support',
    body: content.extend({ ...threadAddress.shape, clientId: clientId.optional() }).check(notEmpty),
    reply: chatMessage,
  },
  'POST /provider/chat/read': {
    summary: "Mark the unit's messages in a thread as read",
    access: 'support',
    body: threadAddress.extend(readMark.shape),
    reply: done,
  },
  'POST /provider/chat/attachments': {
    summary: 'Upload an image or PDF of at most 5 MB to a thread, in the multipart field "file"',
    access: 'support',
    query: threadAddress,
    upload: 'multipart',
    reply: uploadedAttachment,
  },
});
