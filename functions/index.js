import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onInit, setGlobalOptions } from 'firebase-functions';
import { defineSecret, defineString } from 'firebase-functions/params';

import { createAdapters } from './src/adapters/createAdapters.js';
import { readServerConfig, REQUIRED_PARAM_NAMES, SECRET_NAMES } from './src/config.js';
import { createFunctions } from './src/createFunctions.js';

// `firebase deploy` asks for a declared param or secret that is unset. It accepts an empty param.
const params = Object.fromEntries(REQUIRED_PARAM_NAMES.map((name) => [name, defineString(name)]));
setGlobalOptions({
  region: params.DEPLOY_REGION,
  secrets: SECRET_NAMES.map((name) => defineSecret(name)),
});

// Filled when an instance starts, since secrets have no value during a deploy.
const dependencies = {};
onInit(() => {
  const config = readServerConfig(process.env);
  const app = initializeApp();
  Object.assign(dependencies, createAdapters(app, config), {
    auth: getAuth(app),
    firestore: getFirestore(app),
    signInCodeKey: config.signInCodeKey,
    storeLinks: config.storeLinks,
  });
});

export const {
  archiveRoom,
  blockUser,
  createRoom,
  deleteAccount,
  deletePhoto,
  deleteSearch,
  ensureUser,
  fileReport,
  getProfile,
  getSearchResults,
  invite,
  joinRoom,
  leaveRoom,
  onNameOrPhotoChanged,
  onProfileSaved,
  onUserStatusChanged,
  photo,
  registerPushToken,
  requestCode,
  rotateRoomCode,
  search,
  sendMessage,
  unblockUser,
  unregisterPushToken,
  uploadPhoto,
  verifyCode,
} = createFunctions(dependencies);
