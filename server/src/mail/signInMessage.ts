export interface MailContent {
  subject: string;
  text: string;
  html: string;
}

export function createSignInMessage(code: string, lifetimeMinutes: number): MailContent {
  const instruction = `Enter this code in Buildkeep to sign in. It works once, for ${lifetimeMinutes} minutes.`;
  const footer =
    'If you did not ask for it, ignore this email. Buildkeep is an unofficial companion and never asks for your game password or Supercell ID code.';
  return {
    subject: `${code} is your Buildkeep code`,
    text: `Your code is ${code}\n\n${instruction}\n\n${footer}\n`,
    html: `<div style="max-width:420px;margin:auto;padding:32px;border-radius:16px;background:#05222F;color:#F2F8FA;font:16px/1.5 sans-serif">
  <h1 style="margin:0;font-size:22px">Buildkeep</h1>
  <p>${instruction}</p>
  <p style="padding:16px;border-radius:12px;background:#0A3649;color:#7FE0E0;font-size:34px;font-weight:bold;letter-spacing:8px;text-align:center">${code}</p>
  <p style="margin:0;color:#9CC3CC;font-size:13px">${footer}</p>
</div>`,
  };
}
