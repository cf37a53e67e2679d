import { readFile } from 'node:fs/promises';
import { describe, expect, it, onTestFinished } from 'vitest';
import { SAMPLE_CLANS } from '../dev/game-api/sampleClans.js';
import { createGameApiStandIn, STAND_IN_TOKEN } from '../dev/game-api/standIn.js';
import { recordSampleResponses, SAMPLE_RESPONSES_URL } from '../scripts/sampleResponses.js';
import { startListener } from '../src/http/listen.js';
import { NOW, startTestServer } from './support/testServer.js';

async function fetchWarReport(tag: string, token = STAND_IN_TOKEN) {
  const standIn = await startListener(createGameApiStandIn({ now: () => NOW }), {
    port: 0,
    host: '127.0.0.1',
  });
  onTestFinished(standIn.close);
  const server = await startTestServer({
    GAME_API_URL: `http://127.0.0.1:${standIn.port}`,
    GAME_API_TOKEN: token,
  });
  return (await server.get(`/clans/${encodeURIComponent(tag)}/war`)).body;
}

describe('the game API stand-in', () => {
  it.each([
    [SAMPLE_CLANS.ironLanterns.tag, { war: { state: 'battle', leagueRound: null } }],
    [SAMPLE_CLANS.emberGuard.tag, { war: { state: 'battle', leagueRound: 4 } }],
    [SAMPLE_CLANS.fordWardens.tag, { war: { state: 'preparation' } }],
    [SAMPLE_CLANS.oldOaks.tag, { war: { state: 'ended' } }],
    [SAMPLE_CLANS.quietHarbor.tag, { status: 'privateWarLog' }],
    [SAMPLE_CLANS.sleepyHollow.tag, { status: 'notInWar' }],
    ['#222', { error: { code: 'gameThrottled' } }],
    ['#888', { error: { code: 'gameMaintenance' } }],
    ['#999', { error: { code: 'gameUnavailable' } }],
    ['#PPP', { error: { code: 'gameKeyRefused' } }],
    ['#CCC', { error: { code: 'tagNotFound' } }],
  ])('makes the war of %s %j', async (tag, expectedReport) => {
    expect(await fetchWarReport(tag)).toMatchObject(expectedReport);
  });

  it('refuses another key', async () => {
    const { error } = await fetchWarReport(SAMPLE_CLANS.ironLanterns.tag, 'another-key');

    expect(error.code).toBe('gameKeyRefused');
  });

  it("matches the app's sample responses, which `npm run generate:samples` updates", async () => {
    expect(JSON.parse(await readFile(SAMPLE_RESPONSES_URL, 'utf8'))).toEqual(
      await recordSampleResponses(),
    );
  });
});
