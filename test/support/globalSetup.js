import { startMailServer } from './mailbox.js';

export default async function setUpMailServer() {
  const mailServer = await startMailServer();
  mailServer.server.unref();
}
