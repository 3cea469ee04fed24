import { SIGN_IN_CODE_LIFETIME_MINUTES } from '../../common/limits.js';

const INSTRUCTION = `Enter it in the app to sign in. It works once, for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`;
const FOOTNOTE = 'Didn’t ask for a code? You can ignore this email. Nobody can sign in without it.';

/** Returns the subject and both bodies. Mail clients need table layout and inline styles. */
export function buildSignInEmail(code) {
  return {
    subject: `${code} is your Somewho code`,
    text: `Your Somewho code is ${code}\n\n${INSTRUCTION}\n\n${FOOTNOTE}\n`,
    html: `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Your Somewho code</title>
</head>
<body style="margin:0;padding:32px 20px;background:#FAFAFA;color:#111;font-family:Inter,-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif">
  <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width:440px">
    <tr><td style="padding-bottom:20px;color:#4F46E5;font:italic 700 32px Georgia,serif">somewho</td></tr>
    <tr><td style="padding:28px 24px;background:#FFF;border:1px solid #E5E5EC;border-radius:20px">
      <h1 style="margin:0;font-size:24px;line-height:32px;font-weight:600">Here’s <span style="color:#4F46E5">your code</span></h1>
      <p style="margin:20px 0;padding:18px 0;background:#EEF2FF;border-radius:12px;font-size:34px;font-weight:600;letter-spacing:8px;text-align:center">${code}</p>
      <p style="margin:0;font-size:16px;line-height:23px">${INSTRUCTION}</p>
    </td></tr>
    <tr><td style="padding-top:20px;color:rgb(99,99,118);font-size:14px;line-height:20px">${FOOTNOTE}</td></tr>
  </table>
</body>
</html>`,
  };
}
