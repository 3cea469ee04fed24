import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createSecureServer } from 'node:http2';
import { Agent } from 'node:https';
import { json } from 'node:stream/consumers';
import { connect } from 'node:tls';

import apn from '@parse/node-apn';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getMessaging } from 'firebase-admin/messaging';
import { generate } from 'selfsigned';

const HOST = '127.0.0.1';

/** Starts one TLS server for FCM and APNs, and returns both real SDK clients connected to it. */
export async function startPushServer() {
  const { private: key, cert } = await generate(null, { algorithm: 'sha256' });
  const pushServer = { requests: [], reply: { status: 200, body: { name: 'message' } } };
  const server = createSecureServer({ key, cert, allowHTTP1: true }, async (request, response) => {
    pushServer.requests.push({
      url: request.url,
      headers: request.headers,
      body: await json(request),
    });
    response.writeHead(pushServer.reply.status, { 'content-type': 'application/json' });
    response.end(JSON.stringify(pushServer.reply.body));
  }).listen(0, HOST);
  await once(server, 'listening');
  const { port } = server.address();

  // firebase-admin has no setting for the FCM host, so its agent redirects the connection.
  const httpAgent = new Agent();
  httpAgent.createConnection = () => connect({ host: HOST, port, rejectUnauthorized: false });
  const credential = { getAccessToken: async () => ({ access_token: 'token', expires_in: 3600 }) };
  const app = initializeApp({ projectId: 'demo-push', credential, httpAgent }, randomUUID());

  const signingKey = generateKeyPairSync('ec', { namedCurve: 'P-256' }).privateKey.export({
    type: 'pkcs8',
    format: 'pem',
  });
  const apnsProvider = new apn.Provider({
    address: HOST,
    port,
    rejectUnauthorized: false,
    token: { key: signingKey, keyId: 'KEY', teamId: 'TEAM' },
  });

  return Object.assign(pushServer, {
    clients: { messaging: getMessaging(app), apnsProvider },
    async close() {
      await Promise.all([apnsProvider.shutdown(), deleteApp(app)]);
      server.close();
    },
  });
}
