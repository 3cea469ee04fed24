import { getFirestore } from 'firebase-admin/firestore';
import { getMessaging } from 'firebase-admin/messaging';

import { createFirestorePhotoStore } from './firestorePhotoStore.js';
import { createOpenAiMatcher } from './openAiMatcher.js';
import { createPushSender } from './pushSender.js';
import { createSmtpMailer } from './smtpMailer.js';

export function createAdapters(app, config) {
  return {
    matcher: createOpenAiMatcher(config.matcher),
    mailer: createSmtpMailer(config.smtp),
    photoStore: createFirestorePhotoStore({
      firestore: getFirestore(app),
      functionsUrl: `https://${config.region}-${app.options.projectId}.cloudfunctions.net`,
    }),
    pushSender: createPushSender({ messaging: getMessaging(app), apnsConfig: config.apns }),
  };
}
