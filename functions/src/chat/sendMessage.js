import { FieldValue } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import { normalizeLine, truncateText } from '../../common/text.js';
import { assertUserStatus } from '../auth/userStatus.js';
import { createHashId } from '../hashId.js';
import { getBlockReference } from '../moderation/blocks.js';
import { isInCandidatePool } from '../profiles/candidatePool.js';
import { buildProfileCopy } from '../profiles/profileCopies.js';
import { consumeRateLimitInTransaction, getRateLimitReference } from '../rateLimit.js';

import { getConversationId } from './conversations.js';
import { notifyRecipient } from './notifyRecipient.js';

const MAX_PREVIEW_LENGTH = 120;

export async function sendMessage(dependencies, senderId, { recipientId, clientId, body }) {
  const { firestore } = dependencies;
  const conversationId = getConversationId(senderId, recipientId);
  // A retry carries the same clientId, and so names the same document.
  const messageId = createHashId(senderId, clientId);
  const message = { conversationId, messageId, senderId, recipientId, clientId, body };

  const isNewMessage = await firestore.runTransaction((transaction) =>
    storeMessage(firestore, transaction, message),
  );
  if (isNewMessage) {
    await notifyRecipient(dependencies, recipientId, conversationId);
  }
  return { conversationId, messageId };
}

/** Returns false if the message is already stored. */
async function storeMessage(firestore, transaction, message) {
  const { conversationId, messageId, senderId, recipientId, clientId, body } = message;
  const conversationReference = firestore.collection('conversations').doc(conversationId);
  const [sender, recipient, conversation, storedMessage, rateLimit] = await transaction.getAll(
    firestore.collection('users').doc(senderId),
    firestore.collection('users').doc(recipientId),
    conversationReference,
    conversationReference.collection('messages').doc(messageId),
    getRateLimitReference(firestore, 'message', senderId),
  );
  assertUserStatus(sender);
  if (storedMessage.exists) {
    return false;
  }
  if (recipient.get('status') !== 'active' || conversation.get('is_messaging_disabled')) {
    throw createRecipientError();
  }
  const newConversation = conversation.exists
    ? null
    : await buildConversation(firestore, transaction, { conversationId, senderId, recipient });
  consumeRateLimitInTransaction(transaction, 'message', rateLimit);

  transaction.set(storedMessage.ref, {
    conversation_id: conversationId,
    sender_id: senderId,
    client_id: clientId,
    body,
    state: 'sent',
    created_at: FieldValue.serverTimestamp(),
  });
  const lastMessageFields = {
    last_message: {
      sender_id: senderId,
      preview: truncateText(normalizeLine(body), MAX_PREVIEW_LENGTH),
    },
    last_message_at: FieldValue.serverTimestamp(),
  };
  transaction.set(conversation.ref, { ...newConversation, ...lastMessageFields }, { merge: true });
  return true;
}

/** Only a person in the sender's candidate pool can receive a first message. */
async function buildConversation(firestore, transaction, { conversationId, senderId, recipient }) {
  const [senderProfile, recipientProfile, ...blocks] = await transaction.getAll(
    firestore.collection('profiles').doc(senderId),
    firestore.collection('profiles').doc(recipient.id),
    getBlockReference(firestore, senderId, recipient.id),
    getBlockReference(firestore, recipient.id, senderId),
  );
  const isExcluded = recipient.id === senderId || blocks.some((block) => block.exists);
  if (isExcluded || !isInCandidatePool(recipient, recipientProfile)) {
    throw createRecipientError();
  }

  const participantIds = [senderId, recipient.id].sort();
  return {
    id: conversationId,
    user_a: participantIds[0],
    user_b: participantIds[1],
    participant_ids: participantIds,
    participants: {
      [senderId]: buildProfileCopy(senderProfile),
      [recipient.id]: buildProfileCopy(recipientProfile),
    },
    visible_user_ids: participantIds,
    is_messaging_disabled: false,
  };
}

// One refusal for every cause, so that the sender cannot detect a block.
function createRecipientError() {
  return new HttpsError('failed-precondition', 'recipientId cannot receive this message', {
    reason: 'recipient_unavailable',
  });
}
