import ancientColumns from '@iconify-icons/game-icons/ancient-columns';
import anvilImpact from '@iconify-icons/game-icons/anvil-impact';
import balloons from '@iconify-icons/game-icons/balloons';
import barracks from '@iconify-icons/game-icons/barracks';
import barracksTent from '@iconify-icons/game-icons/barracks-tent';
import battleMech from '@iconify-icons/game-icons/battle-mech';
import beehive from '@iconify-icons/game-icons/beehive';
import bubblingFlask from '@iconify-icons/game-icons/bubbling-flask';
import campfire from '@iconify-icons/game-icons/campfire';
import campingTent from '@iconify-icons/game-icons/camping-tent';
import cannon from '@iconify-icons/game-icons/cannon';
import cannonShot from '@iconify-icons/game-icons/cannon-shot';
import catapult from '@iconify-icons/game-icons/catapult';
import cauldron from '@iconify-icons/game-icons/cauldron';
import clockwork from '@iconify-icons/game-icons/clockwork';
import coffin from '@iconify-icons/game-icons/coffin';
import crossbow from '@iconify-icons/game-icons/crossbow';
import crush from '@iconify-icons/game-icons/crush';
import crystalGrowth from '@iconify-icons/game-icons/crystal-growth';
import crystalShrine from '@iconify-icons/game-icons/crystal-shrine';
import deathJuice from '@iconify-icons/game-icons/death-juice';
import dogHouse from '@iconify-icons/game-icons/dog-house';
import eagleEmblem from '@iconify-icons/game-icons/eagle-emblem';
import elvenCastle from '@iconify-icons/game-icons/elven-castle';
import evilTower from '@iconify-icons/game-icons/evil-tower';
import fireRay from '@iconify-icons/game-icons/fire-ray';
import fireworkRocket from '@iconify-icons/game-icons/firework-rocket';
import fizzingFlask from '@iconify-icons/game-icons/fizzing-flask';
import flamethrower from '@iconify-icons/game-icons/flamethrower';
import gearHammer from '@iconify-icons/game-icons/gear-hammer';
import gears from '@iconify-icons/game-icons/gears';
import goblinCamp from '@iconify-icons/game-icons/goblin-camp';
import goldMine from '@iconify-icons/game-icons/gold-mine';
import goldStack from '@iconify-icons/game-icons/gold-stack';
import guardedTower from '@iconify-icons/game-icons/guarded-tower';
import helicopter from '@iconify-icons/game-icons/helicopter';
import hillFort from '@iconify-icons/game-icons/hill-fort';
import hut from '@iconify-icons/game-icons/hut';
import landMine from '@iconify-icons/game-icons/land-mine';
import laserTurret from '@iconify-icons/game-icons/laser-turret';
import lever from '@iconify-icons/game-icons/lever';
import lightningTree from '@iconify-icons/game-icons/lightning-tree';
import medievalGate from '@iconify-icons/game-icons/medieval-gate';
import mineExplosion from '@iconify-icons/game-icons/mine-explosion';
import minefield from '@iconify-icons/game-icons/minefield';
import missileLauncher from '@iconify-icons/game-icons/missile-launcher';
import missileSwarm from '@iconify-icons/game-icons/missile-swarm';
import mortar from '@iconify-icons/game-icons/mortar';
import mushroomHouse from '@iconify-icons/game-icons/mushroom-house';
import nuclearBomb from '@iconify-icons/game-icons/nuclear-bomb';
import obelisk from '@iconify-icons/game-icons/obelisk';
import observatory from '@iconify-icons/game-icons/observatory';
import oilDrum from '@iconify-icons/game-icons/oil-drum';
import oilPump from '@iconify-icons/game-icons/oil-pump';
import pirateCannon from '@iconify-icons/game-icons/pirate-cannon';
import push from '@iconify-icons/game-icons/push';
import radarDish from '@iconify-icons/game-icons/radar-dish';
import rallyTheTroops from '@iconify-icons/game-icons/rally-the-troops';
import robotAntennas from '@iconify-icons/game-icons/robot-antennas';
import rollingBomb from '@iconify-icons/game-icons/rolling-bomb';
import roundBottomFlask from '@iconify-icons/game-icons/round-bottom-flask';
import sparkyBomb from '@iconify-icons/game-icons/sparky-bomb';
import spikes from '@iconify-icons/game-icons/spikes';
import spring from '@iconify-icons/game-icons/spring';
import stoneCrafting from '@iconify-icons/game-icons/stone-crafting';
import stoneWall from '@iconify-icons/game-icons/stone-wall';
import strikingArrows from '@iconify-icons/game-icons/striking-arrows';
import teslaCoil from '@iconify-icons/game-icons/tesla-coil';
import teslaTurret from '@iconify-icons/game-icons/tesla-turret';
import throneKing from '@iconify-icons/game-icons/throne-king';
import tornado from '@iconify-icons/game-icons/tornado';
import towerFlag from '@iconify-icons/game-icons/tower-flag';
import turret from '@iconify-icons/game-icons/turret';
import unlitBomb from '@iconify-icons/game-icons/unlit-bomb';
import vintageRobot from '@iconify-icons/game-icons/vintage-robot';
import volcano from '@iconify-icons/game-icons/volcano';
import watchtower from '@iconify-icons/game-icons/watchtower';
import windyStripes from '@iconify-icons/game-icons/windy-stripes';
import woodCabin from '@iconify-icons/game-icons/wood-cabin';

/** Buildings, traps, walls and crafted defenses, by name. */
export const BUILDING_GLYPHS = {
  'Army Camp': campfire,
  'Town Hall': hillFort,
  'Elixir Collector': bubblingFlask,
  'Elixir Storage': roundBottomFlask,
  'Gold Mine': goldMine,
  'Gold Storage': goldStack,
  Barracks: barracksTent,
  Laboratory: fizzingFlask,
  Cannon: cannon,
  'Archer Tower': watchtower,
  Wall: stoneWall,
  'Wizard Tower': evilTower,
  'Air Defense': missileLauncher,
  Mortar: mortar,
  'Clan Castle': elvenCastle,
  "Builder's Hut": woodCabin,
  'Hidden Tesla': teslaCoil,
  'Spell Factory': cauldron,
  'X-Bow': crossbow,
  'Dark Elixir Drill': oilPump,
  'Dark Elixir Storage': oilDrum,
  'Dark Barracks': barracks,
  'Inferno Tower': laserTurret,
  'Air Sweeper': windyStripes,
  'Dark Spell Factory': deathJuice,
  'Eagle Artillery': eagleEmblem,
  'Bomb Tower': rollingBomb,
  'Builder Hall': medievalGate,
  'Clock Tower': clockwork,
  'Builder Barracks': barracksTent,
  'Double Cannon': turret,
  'Multi Mortar': mortar,
  'Star Laboratory': observatory,
  'B.O.T.O’s Shack': robotAntennas,
  'Reinforcement Camp': campingTent,
  Firecrackers: fireworkRocket,
  'Guard Post': guardedTower,
  'Mega Tesla': teslaTurret,
  'Battle Machine': battleMech,
  'Air Bombs': balloons,
  Crusher: crush,
  Roaster: flamethrower,
  'Giant Cannon': pirateCannon,
  'Gem Mine': crystalGrowth,
  Workshop: gearHammer,
  'Lava Launcher': volcano,
  "B.O.B's Hut": vintageRobot,
  'B.O.B Control': lever,
  Scattershot: catapult,
  'Pet House': dogHouse,
  Blacksmith: anvilImpact,
  'Hero Hall': throneKing,
  'Spell Tower': crystalShrine,
  Monolith: obelisk,
  "O.T.T.O's Outpost": radarDish,
  'Multi-Gear Tower': gears,
  'Battle Copter': helicopter,
  'Healing Hut': hut,
  'Multi-Archer Tower': strikingArrows,
  'Ricochet Cannon': cannonShot,
  'Revenge Tower': towerFlag,
  Firespitter: fireRay,
  'Helper Hut': mushroomHouse,
  'Crafting Station': stoneCrafting,
  'Super Wizard Tower': lightningTree,
  'Guardian Shrine': ancientColumns,
  'Squad Barracks': rallyTheTroops,
  'Spiky Tower': spikes,
  'Firecracker Tower': fireworkRocket,
  Bomb: unlitBomb,
  'Spring Trap': spring,
  'Air Bomb': balloons,
  'Giant Bomb': sparkyBomb,
  'Seeking Air Mine': minefield,
  'Skeleton Trap': coffin,
  'Tornado Trap': tornado,
  'Giga Bomb': nuclearBomb,
  'Push Trap': push,
  Mine: landMine,
  'Mega Mine': mineExplosion,
  'Rocket Artillery': missileSwarm,
  'Mini-Minion Hive': beehive,
  'Goblin Thrower': goblinCamp,
};
