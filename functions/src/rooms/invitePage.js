import { isValidRoomCode } from '../../common/roomCode.js';

const STYLES = `
:root { color-scheme: light dark; --background: #FAFAFA; --surface: #FFF; --text: #111;
  --secondary: #636376; --accent: #4F46E5; --tint: #EEF2FF; }
@media (prefers-color-scheme: dark) {
  :root { --background: #0F0F14; --surface: #1A1A22; --text: #F4F4F7;
    --secondary: #A3A3B5; --accent: #A9A4FF; --tint: #23214A; }
}
body { margin: 0 auto; max-width: 400px; padding: 48px 20px; background: var(--background);
  color: var(--text); font: 16px/23px Inter, system-ui, sans-serif; }
header { color: var(--accent); font: italic 700 34px/44px Georgia, serif; }
main { margin-top: 24px; padding: 24px 20px; border-radius: 20px; background: var(--surface);
  box-shadow: 0 4px 12px rgb(0 0 0 / 5%); }
h1 { margin: 0; font-size: 24px; line-height: 32px; font-weight: 600; letter-spacing: -0.6px; }
h1 span, p a { color: var(--accent); }
p { margin: 12px 0 0; color: var(--secondary); }
.code { margin: 20px 0 12px; padding: 20px 0; border-radius: 12px; background: var(--tint);
  font-size: 32px; font-weight: 600; letter-spacing: 6px; text-align: center; user-select: all; }
.button { display: block; margin-top: 12px; padding: 15px; border-radius: 12px; color: var(--accent);
  background: var(--tint); font-weight: 600; text-align: center; text-decoration: none; }
.primary { margin-bottom: 24px; background: #4F46E5; color: #FFF; }`;

const INVALID_LINK_CONTENT = `<h1>This invite link is incomplete</h1>
<p>Ask the organiser to send it again, or to tell you the room’s code.</p>`;

/** Answers GET /{code}. It looks nothing up, so it cannot be used to test whether a code exists. */
export function serveInvitePage({ storeLinks }, request, response) {
  const code = request.path.split('/').findLast(Boolean)?.toUpperCase() ?? '';
  response.set({
    'Content-Security-Policy': "default-src 'none'; style-src 'unsafe-inline'",
    'Referrer-Policy': 'no-referrer',
    'X-Robots-Tag': 'noindex',
  });
  if (isValidRoomCode(code)) {
    response.send(renderPage(renderInvite(code, storeLinks)));
  } else {
    response.status(404).send(renderPage(INVALID_LINK_CONTENT));
  }
}

function renderInvite(code, { appStoreUrl, playStoreUrl }) {
  const renderStoreLink = (label, url) =>
    url ? `<a class="button" href="${url}">${label}</a>` : '';
  return `<h1>You’re invited to <span>a room</span></h1>
<p>Join it, describe who you’d like to meet, and see who there fits.</p>
<div class="code">${code}</div>
<a class="button primary" href="somewho://join/${code}">Open in Somewho</a>
<p>New here? Install Somewho, then enter the code under Rooms.</p>
${renderStoreLink('Get it on the App Store', appStoreUrl)}
${renderStoreLink('Get it on Google Play', playStoreUrl)}`;
}

function renderPage(content) {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Join a room on Somewho</title>
<style>${STYLES}</style>
<header>somewho</header>
<main>${content}</main>
</html>`;
}
