import { collection, limit, orderBy, query, where } from 'firebase/firestore';

import { callFunction, subscribeToSnapshots } from './requests.js';

export function sendMessage(services, { recipient, clientId, body }) {
  return callFunction(services, 'sendMessage', { recipientId: recipient.userId, clientId, body });
}

export function subscribeToInbox({ firestore }, { userId, rowLimit }, observer) {
  return subscribeToSnapshots(
    queryConversations(firestore, userId, orderBy('last_message_at', 'desc'), limit(rowLimit)),
    ({ docs }) => docs.map((snapshot) => parseConversation(snapshot, userId)),
    observer,
  );
}

/** Yields null until the first message. A document listener would be denied then, and end. */
export function subscribeToConversation({ firestore }, { userId, conversationId }, observer) {
  return subscribeToSnapshots(
    queryConversations(firestore, userId, where('id', '==', conversationId)),
    ({ docs: [snapshot] }) => (snapshot ? parseConversation(snapshot, userId) : null),
    observer,
  );
}

/** Yields the newest `rowLimit` messages, newest first. */
export function subscribeToMessages({ firestore }, { userId, conversationId, rowLimit }, observer) {
  const messages = collection(firestore, 'conversations', conversationId, 'messages');
  return subscribeToSnapshots(
    query(messages, orderBy('created_at', 'desc'), limit(rowLimit)),
    ({ docs }) => docs.map((snapshot) => parseMessage(snapshot, userId)),
    observer,
  );
}

function queryConversations(firestore, userId, ...constraints) {
  const conversations = collection(firestore, 'conversations');
  return query(conversations, where('visible_user_ids', 'array-contains', userId), ...constraints);
}

/** `person` is the other participant, or null if they deleted their account. */
function parseConversation(snapshot, userId) {
  const data = snapshot.data();
  const personId = data.participant_ids.find((id) => id !== userId);
  const person = data.participants[personId];
  return {
    conversationId: snapshot.id,
    person: person
      ? { userId: personId, displayName: person.display_name, photoUrl: person.photo_url }
      : null,
    lastMessage: data.last_message && {
      isOwn: data.last_message.sender_id === userId,
      preview: data.last_message.preview,
    },
    lastMessageAt: data.last_message_at.toMillis(),
    isMessagingDisabled: data.is_messaging_disabled,
  };
}

function parseMessage(snapshot, userId) {
  const data = snapshot.data();
  return {
    messageId: snapshot.id,
    clientId: data.client_id,
    isOwn: data.sender_id === userId,
    body: data.body,
    state: data.state,
    createdAt: data.created_at.toMillis(),
  };
}
