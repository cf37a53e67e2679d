import { AxiosError } from 'axios';
import {
  CLAN,
  createClanDetails,
  createLeagueReport,
  createProfile,
  createWarReport,
} from './gameData';
import { createTestDevice } from './testDevice';
import { PLAYER_TAG } from './villages';

const RESOURCE_BY_URL = {
  [`/profiles/${encodeURIComponent(PLAYER_TAG)}`]: 'profile',
  [`/clans/${encodeURIComponent(CLAN.tag)}`]: 'details',
  [`/clans/${encodeURIComponent(CLAN.tag)}/war`]: 'war',
  [`/clans/${encodeURIComponent(CLAN.tag)}/league`]: 'league',
};

export const NETWORK_ERROR = new AxiosError('Network Error', AxiosError.ERR_NETWORK);
export const PENDING_REPLY = new Promise(() => undefined);

export function createErrorReply(status: number, code: string) {
  const response = { status, data: { error: { code, message: code } }, headers: {} };
  return new AxiosError(code, AxiosError.ERR_BAD_RESPONSE, undefined, undefined, response);
}

/**
 * A fresh install whose server knows PLAYER_TAG and CLAN. Each of `replies` is a body, a promise of
 * one, or an error, and a test can replace it at any time.
 */
export async function createGameDevice(overrides = {}) {
  const device = await createTestDevice();
  const replies = {
    profile: createProfile(),
    details: createClanDetails(),
    war: createWarReport(),
    league: createLeagueReport(),
    ...overrides,
  };
  const requestedResources: string[] = [];
  device.services.api.adapter = async (config) => {
    const resource = RESOURCE_BY_URL[config.url];
    requestedResources.push(resource);
    const reply = (await replies[resource]) ?? createErrorReply(404, 'tagNotFound');
    if (reply instanceof Error) {
      throw reply;
    }
    return { status: 200, data: JSON.stringify(reply), headers: {}, config };
  };
  return { ...device, replies, requestedResources };
}
