import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createSecureServer } from 'node:http2';
import { Agent } from 'node:https';
import { json } from 'node:stream/consumers';
import { connect } from 'node:tls';

import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getMessaging } from 'firebase-admin/messaging';
import { generate } from 'selfsigned';

const HOST = '127.0.0.1';

export function generateApnsKey() {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  return privateKey.export({ type: 'pkcs8', format: 'pem' });
}

/** Starts one TLS server for FCM and APNs, with the `senderOptions` that connect a PushSender to it. */
export async function startPushServer() {
  const { private: key, cert } = await generate(null, { algorithm: 'sha256' });
  const pushServer = {
    requests: [],
    reply: { status: 200, body: { name: 'message' } },
    /** The HTTP/2 connections, which only the APNs client opens. */
    sessions: [],
    /** Requests on these connections get no reply. */
    stalledSessions: [],
  };
  const server = createSecureServer({ key, cert, allowHTTP1: true }, async (request, response) => {
    if (pushServer.stalledSessions.includes(request.stream?.session)) {
      return;
    }
    pushServer.requests.push({
      url: request.url,
      headers: request.headers,
      body: await json(request),
    });
    response.writeHead(pushServer.reply.status, { 'content-type': 'application/json' });
    response.end(JSON.stringify(pushServer.reply.body));
  }).listen(0, HOST);
  server.on('session', (session) => pushServer.sessions.push(session));
  await once(server, 'listening');
  const { port } = server.address();

  // firebase-admin has no setting for the FCM host, so its agent redirects the connection.
  const httpAgent = new Agent();
  httpAgent.createConnection = () => connect({ host: HOST, port, rejectUnauthorized: false });
  const credential = { getAccessToken: async () => ({ access_token: 'token', expires_in: 3600 }) };
  const app = initializeApp({ projectId: 'demo-push', credential, httpAgent }, randomUUID());

  const providerOptions = {
    address: HOST,
    port,
    rejectUnauthorized: false,
    token: { key: generateApnsKey(), keyId: 'KEY', teamId: 'TEAM' },
  };

  return Object.assign(pushServer, {
    senderOptions: {
      messaging: getMessaging(app),
      apnsConfig: { bundleId: 'app.somewho', providerOptions },
    },
    async close() {
      pushServer.sessions.forEach((session) => session.destroy());
      server.close();
      await deleteApp(app);
    },
  });
}
