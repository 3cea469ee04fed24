import { createAccountFunctions } from './account/accountFunctions.js';
import { createAuthFunctions } from './auth/authFunctions.js';
import { createChatFunctions } from './chat/chatFunctions.js';
import { createIndexingFunctions } from './indexing/indexingFunctions.js';
import { createModerationFunctions } from './moderation/moderationFunctions.js';
import { createProfileFunctions } from './profiles/profileFunctions.js';
import { createRoomFunctions } from './rooms/roomFunctions.js';
import { createSearchFunctions } from './search/searchFunctions.js';

/**
 * Returns every Cloud Function by name.
 *
 * `dependencies` holds `firestore`, `auth`, `matcher`, `photoStore`, `mailer`, `pushSender`,
 * `signInCodeKey` and `storeLinks`. Its properties are read when a function runs, not here:
 * production secrets have no value while the functions are being defined.
 */
export function createFunctions(dependencies) {
  return {
    ...createAuthFunctions(dependencies),
    ...createProfileFunctions(dependencies),
    ...createIndexingFunctions(dependencies),
    ...createSearchFunctions(dependencies),
    ...createChatFunctions(dependencies),
    ...createModerationFunctions(dependencies),
    ...createRoomFunctions(dependencies),
    ...createAccountFunctions(dependencies),
  };
}
