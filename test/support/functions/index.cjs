// CommonJS, because an ES module cannot export a computed set of names.
const path = require('node:path');

const { getFunctionsUrl } = require('../../../dev/emulatorAddresses.js');
const { connectAdmin } = require('../../../dev/emulatorAdmin.js');
const { createFilePhotoStore } = require('../../../dev/filePhotoStore.js');
const { createDevMatcher } = require('../../../dev/matcher/devMatcher.js');
const firebaseConfig = require('../../../firebase.test.json');
const { createSmtpMailer } = require('../../../functions/src/adapters/smtpMailer.js');
const { createFunctions } = require('../../../functions/src/createFunctions.js');
const { createFakeMatcher } = require('../../fakes/fakeMatcher.js');
const { createFakePushSender } = require('../../fakes/fakePushSender.js');
const { PHOTO_DIRECTORY, SERVER_SETTINGS, SMTP_SETTINGS } = require('../settings.js');

module.exports = createFunctions({
  ...connectAdmin(firebaseConfig),
  ...SERVER_SETTINGS,
  // Screenshots and benchmarks set TEST_MATCHER=dev.
  matcher: process.env.TEST_MATCHER === 'dev' ? createDevMatcher(process.env) : createFakeMatcher(),
  photoStore: createFilePhotoStore({
    directory: path.join(__dirname, '../../..', PHOTO_DIRECTORY),
    functionsUrl: getFunctionsUrl(firebaseConfig),
  }),
  mailer: createSmtpMailer(SMTP_SETTINGS),
  pushSender: createFakePushSender(),
});
