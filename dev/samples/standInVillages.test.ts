import standInVillages from '../../server/dev/game-api/sampleVillages.json';
import { NOW } from '../../test/villages';
import { listStandInVillages } from './standInVillages';

describe("the game API stand-in's villages", () => {
  it('match the sample exports, as `npm run generate:samples --prefix server` leaves them', () => {
    expect(standInVillages).toEqual(listStandInVillages(NOW));
  });
});
