import { randomUUID } from 'node:crypto';

/** Returns `{ conversationId, messageId }`. */
export function sendMessage(backend, sender, recipient, body = 'Hello') {
  return backend.callFunction('sendMessage', sender, {
    recipientId: recipient.id,
    clientId: randomUUID(),
    body,
  });
}

/** Returns `{ roomId, code }`. The members join in the given order. */
export async function createRoom(backend, creator, { members = [], ...fields } = {}) {
  const room = await backend.callFunction('createRoom', creator, {
    name: 'Porto Makers',
    ...fields,
  });
  for (const member of members) {
    await backend.callFunction('joinRoom', member, { code: room.code });
  }
  return room;
}

/** Adds messages "Earlier 1" (the newest) to "Earlier N" to a conversation, past the rate limit. */
export async function addMessageHistory({ firestore }, conversationId, sender, messageCount) {
  const writer = firestore.bulkWriter({ throttling: false });
  const messages = firestore.collection(`conversations/${conversationId}/messages`);
  for (let number = 1; number <= messageCount; number += 1) {
    writer.create(messages.doc(), {
      conversation_id: conversationId,
      sender_id: sender.id,
      client_id: randomUUID(),
      body: `Earlier ${number}`,
      state: 'sent',
      created_at: new Date(Date.now() - number * 60_000),
    });
  }
  await writer.close();
}
