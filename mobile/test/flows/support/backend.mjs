import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { io } from 'socket.io-client';
import { ScriptedBank } from '../../../../backend/test/support/bank';
import { createMerchant, PASSWORD } from '../../../../backend/test/support/merchant';
import { Sandbox } from '../../../../backend/test/support/sandbox';

/** Leaves a PDF in the person's support chat, as if sent from another device. */
async function sendPdf(person, name, content) {
  const form = new FormData();
  form.set('file', new Blob([content], { type: 'application/pdf' }), name);
  const attachment = await person.post('/chat/attachments', form);
  const socket = io(person.baseUrl(), { auth: { token: await person.token() }, transports: ['websocket'] });
  await once(socket, 'connect');
  socket.emit('message:send', { clientId: randomUUID(), attachmentUrl: attachment.url });
  await once(socket, 'message:ack');
  socket.close();
}

/** The server and bank that the server's own tests use. */
export async function startBackend() {
  const bank = new ScriptedBank();
  const sandbox = new Sandbox(await bank.start());
  await sandbox.start();
  await sandbox.nextDay();
  return { sandbox, bank, sendPdf, PASSWORD, createMerchant: () => createMerchant(sandbox) };
}
