import fc from 'fast-check';
import { CLAN, createClanDetails, createWarReport } from '../../../test/gameData';
import { cacheResponses, createClan, getClanCache } from './clan';

describe('cacheResponses', () => {
  it('keeps the other cached responses', () => {
    const clan = cacheResponses(createClan(CLAN), { war: createWarReport() });

    const cache = getClanCache(cacheResponses(clan, { details: createClanDetails() }));

    expect(cache).toEqual({ war: createWarReport(), details: createClanDetails() });
  });

  it("takes the clan's new name", () => {
    const details = createClanDetails({ name: 'Steel Lanterns' });

    expect(cacheResponses(createClan(CLAN), { details }).name).toBe('Steel Lanterns');
  });
});

describe('getClanCache', () => {
  it('reads any unusable text as an empty cache', () => {
    const texts = fc.oneof(
      fc.string(),
      fc.json(),
      fc.json().map((json) => `{"war":${json}}`),
    );

    fc.assert(
      fc.property(texts, (cachedJson) => {
        expect(getClanCache({ ...createClan(CLAN), cachedJson })).toEqual({});
      }),
      { seed: 1 },
    );
  });
});
