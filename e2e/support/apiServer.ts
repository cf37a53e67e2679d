export const API_PORT = Number(process.env.E2E_API_PORT ?? 3190);

/** The real dev server, on an emptied database that is named after API_PORT. */
export const API_SERVERS = [
  {
    command: 'npm run --silent dev --prefix server -- --e2e',
    env: { PORT: String(API_PORT) },
    url: `http://127.0.0.1:${API_PORT}/health`,
    timeout: 120_000,
  },
];

/** Returns the latest code that the server mailed to `email`. */
export async function readSignInCode(email: string): Promise<string | undefined> {
  const response = await fetch(`http://127.0.0.1:${API_PORT}/dev/inbox`);
  const messages: { to: string; code: string }[] = await response.json();
  return messages.find(({ to }) => to === email)?.code;
}
