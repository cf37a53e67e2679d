import { existsSync } from 'node:fs';
import concurrently from 'concurrently';

const hasTerminal = process.stdout.isTTY;

// Offline mode only skips Expo's account and version lookups; phones still connect over the LAN.
const expoEnvironment = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  ...(hasTerminal ? {} : { EXPO_UNSTABLE_HEADLESS: '1', BROWSER: 'none' }),
};

const commands = [
  { command: ['expo start dev', ...process.argv.slice(2)].join(' '), env: expoEnvironment },
];
if (existsSync('server/node_modules')) {
  commands.push({ command: 'npm run --silent dev --prefix server', env: expoEnvironment });
} else {
  console.log('Starting without the server. Run `npm ci --prefix server` to install it.');
}

// Raw mode gives Expo the terminal, which it needs for its QR code and key commands.
concurrently(commands, { raw: true }).result.catch(() => {
  process.exitCode = 1;
});
