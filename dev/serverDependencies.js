import path from 'node:path';

import firebaseConfig from '../firebase.dev.json' with { type: 'json' };

import { getFunctionsUrl } from './emulatorAddresses.js';
import { connectAdmin } from './emulatorAdmin.js';
import { createFilePhotoStore } from './filePhotoStore.js';
import { createDevMatcher } from './matcher/devMatcher.js';

export const DATA_DIRECTORY = path.join(import.meta.dirname, '.data');

/** Marks the lines of emulator output that dev/start.js shows in the terminal. */
export const OUTPUT_PREFIX = '[somewho]';

export function createDevDependencies() {
  return {
    ...connectAdmin(firebaseConfig),
    signInCodeKey: 'dev-sign-in-code-key',
    storeLinks: {},
    matcher: createDevMatcher(process.env),
    photoStore: createFilePhotoStore({
      directory: path.join(DATA_DIRECTORY, 'photos'),
      functionsUrl: getFunctionsUrl(firebaseConfig),
    }),
    mailer: {
      async sendMail({ to, subject }) {
        console.log(`${OUTPUT_PREFIX} Email to ${to}: ${subject}`);
      },
    },
    pushSender: {
      async sendNotification({ token, conversationId }) {
        console.log(`${OUTPUT_PREFIX} Push to ${token}: conversation ${conversationId}`);
        return { isTokenExpired: false };
      },
    },
  };
}
