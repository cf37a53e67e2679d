import airBalloon from '@iconify-icons/game-icons/air-balloon';
import angelOutfit from '@iconify-icons/game-icons/angel-outfit';
import angryEyes from '@iconify-icons/game-icons/angry-eyes';
import archer from '@iconify-icons/game-icons/archer';
import barbarian from '@iconify-icons/game-icons/barbarian';
import barrel from '@iconify-icons/game-icons/barrel';
import bat from '@iconify-icons/game-icons/bat';
import battleAxe from '@iconify-icons/game-icons/battle-axe';
import boar from '@iconify-icons/game-icons/boar';
import boxingGlove from '@iconify-icons/game-icons/boxing-glove';
import cowled from '@iconify-icons/game-icons/cowled';
import curlingVines from '@iconify-icons/game-icons/curling-vines';
import deerHead from '@iconify-icons/game-icons/deer-head';
import dragonHead from '@iconify-icons/game-icons/dragon-head';
import drill from '@iconify-icons/game-icons/drill';
import earthCrack from '@iconify-icons/game-icons/earth-crack';
import electricWhip from '@iconify-icons/game-icons/electric-whip';
import enrage from '@iconify-icons/game-icons/enrage';
import fallingBoulder from '@iconify-icons/game-icons/falling-boulder';
import fieldGun from '@iconify-icons/game-icons/field-gun';
import focusedLightning from '@iconify-icons/game-icons/focused-lightning';
import furnace from '@iconify-icons/game-icons/furnace';
import giant from '@iconify-icons/game-icons/giant';
import goblinHead from '@iconify-icons/game-icons/goblin-head';
import golemHead from '@iconify-icons/game-icons/golem-head';
import hangGlider from '@iconify-icons/game-icons/hang-glider';
import healthPotion from '@iconify-icons/game-icons/health-potion';
import heartWings from '@iconify-icons/game-icons/heart-wings';
import hoodedAssassin from '@iconify-icons/game-icons/hooded-assassin';
import hornedHelm from '@iconify-icons/game-icons/horned-helm';
import hound from '@iconify-icons/game-icons/hound';
import iceCube from '@iconify-icons/game-icons/ice-cube';
import iceGolem from '@iconify-icons/game-icons/ice-golem';
import imp from '@iconify-icons/game-icons/imp';
import invisible from '@iconify-icons/game-icons/invisible';
import jumpAcross from '@iconify-icons/game-icons/jump-across';
import laurelCrown from '@iconify-icons/game-icons/laurel-crown';
import log from '@iconify-icons/game-icons/log';
import miner from '@iconify-icons/game-icons/miner';
import oldWagon from '@iconify-icons/game-icons/old-wagon';
import poisonBottle from '@iconify-icons/game-icons/poison-bottle';
import returnArrow from '@iconify-icons/game-icons/return-arrow';
import rockGolem from '@iconify-icons/game-icons/rock-golem';
import sasquatch from '@iconify-icons/game-icons/sasquatch';
import seaDragon from '@iconify-icons/game-icons/sea-dragon';
import siegeRam from '@iconify-icons/game-icons/siege-ram';
import siegeTower from '@iconify-icons/game-icons/siege-tower';
import skeleton from '@iconify-icons/game-icons/skeleton';
import skullCrack from '@iconify-icons/game-icons/skull-crack';
import slingshot from '@iconify-icons/game-icons/slingshot';
import snowflake2 from '@iconify-icons/game-icons/snowflake-2';
import spikedDragonHead from '@iconify-icons/game-icons/spiked-dragon-head';
import stoneSphere from '@iconify-icons/game-icons/stone-sphere';
import thrownSpear from '@iconify-icons/game-icons/thrown-spear';
import totem from '@iconify-icons/game-icons/totem';
import trebuchet from '@iconify-icons/game-icons/trebuchet';
import treeRoots from '@iconify-icons/game-icons/tree-roots';
import twoShadows from '@iconify-icons/game-icons/two-shadows';
import warlockHood from '@iconify-icons/game-icons/warlock-hood';
import wingfoot from '@iconify-icons/game-icons/wingfoot';
import witchFace from '@iconify-icons/game-icons/witch-face';
import wizardFace from '@iconify-icons/game-icons/wizard-face';
import wyvern from '@iconify-icons/game-icons/wyvern';
import zeppelin from '@iconify-icons/game-icons/zeppelin';

/** Troops, siege machines and spells, by name. */
export const TROOP_GLYPHS = {
  Barbarian: barbarian,
  Archer: archer,
  Goblin: goblinHead,
  Giant: giant,
  'Wall Breaker': skullCrack,
  Balloon: airBalloon,
  Wizard: wizardFace,
  Healer: angelOutfit,
  Dragon: spikedDragonHead,
  'P.E.K.K.A': hornedHelm,
  Minion: imp,
  'Hog Rider': boar,
  Valkyrie: battleAxe,
  Golem: rockGolem,
  Witch: witchFace,
  'Lava Hound': hound,
  Bowler: stoneSphere,
  'Baby Dragon': dragonHead,
  Miner: miner,
  'Raged Barbarian': barbarian,
  'Sneaky Archer': hoodedAssassin,
  'Beta Minion': imp,
  'Boxer Giant': boxingGlove,
  Bomber: skullCrack,
  'Power P.E.K.K.A': hornedHelm,
  'Cannon Cart': fieldGun,
  'Drop Ship': airBalloon,
  'Night Witch': witchFace,
  'Wall Wrecker': siegeRam,
  'Battle Blimp': zeppelin,
  Yeti: sasquatch,
  'Ice Golem': iceGolem,
  'Electro Dragon': seaDragon,
  'Stone Slammer': fallingBoulder,
  'Dragon Rider': wyvern,
  'Hog Glider': hangGlider,
  'Siege Barracks': siegeTower,
  Headhunter: cowled,
  'Log Launcher': log,
  'Flame Flinger': trebuchet,
  'Battle Drill': drill,
  'Electro Titan': electricWhip,
  'Apprentice Warden': slingshot,
  'Electrofire Wizard': wizardFace,
  'Ruin Witch': warlockHood,
  'Root Rider': treeRoots,
  Druid: deerHead,
  Thrower: thrownSpear,
  'Troop Launcher': barrel,
  Furnace: furnace,
  'Meteor Golem': golemHead,
  'Sky Wagon': oldWagon,
  'Barch Squad': barbarian,
  'Giant Wizard Squad': giant,
  'Wall Breaker Squad': skullCrack,
  'Minion Squad': imp,
  'Balloon Squad': airBalloon,
  'Golem Witch Squad': rockGolem,
  'Hog Rider Squad': boar,
  'Miner Squad': miner,
  'Healer Squad': angelOutfit,
  'P.E.K.K.A Titan Squad': hornedHelm,
  'Dragons Squad': spikedDragonHead,
  'Baby Dragon Squad': dragonHead,
  'Lightning Spell': focusedLightning,
  'Healing Spell': healthPotion,
  'Rage Spell': enrage,
  'Jump Spell': jumpAcross,
  'Freeze Spell': snowflake2,
  'Poison Spell': poisonBottle,
  'Earthquake Spell': earthCrack,
  'Haste Spell': wingfoot,
  'Clone Spell': twoShadows,
  'Skeleton Spell': skeleton,
  'Bat Spell': bat,
  'Invisibility Spell': invisible,
  'Recall Spell': returnArrow,
  'Overgrowth Spell': curlingVines,
  'Revive Spell': heartWings,
  'Ice Block Spell': iceCube,
  'Totem Spell': totem,
  'Angry Spell': angryEyes,
  'Heroic Spell': laurelCrown,
};
