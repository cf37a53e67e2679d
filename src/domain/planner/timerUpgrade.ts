import { findItem } from '../catalog/catalog';
import type { Timer } from '../village/villageState';
import { createGearUpUpgrade, createUpgrade, listLevelUpgrades, type Upgrade } from './upgrade';

/** Returns the upgrade that `timer` is running, or undefined when the catalog has no price for it. */
export function findTimerUpgrade(timer: Timer): Upgrade | undefined {
  const item = findItem(timer.gameId);
  if (!item) {
    return undefined;
  }
  switch (timer.kind) {
    case 'level':
      return listLevelUpgrades(item, timer.level, timer.level + 1)[0];
    case 'gearUp':
      return item.gearUp && createGearUpUpgrade(item, item.gearUp, timer.level);
    case 'supercharge': {
      const charge = item.supercharges?.[timer.superchargeLevel];
      return charge && createUpgrade(item, charge, 'supercharge');
    }
    case 'weapon':
      return undefined;
  }
}
