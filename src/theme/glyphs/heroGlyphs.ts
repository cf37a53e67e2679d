import armadillo from '@iconify-icons/game-icons/armadillo';
import armoredPants from '@iconify-icons/game-icons/armored-pants';
import axeInLog from '@iconify-icons/game-icons/axe-in-log';
import ballista from '@iconify-icons/game-icons/ballista';
import batWing from '@iconify-icons/game-icons/bat-wing';
import bison from '@iconify-icons/game-icons/bison';
import bookAura from '@iconify-icons/game-icons/book-aura';
import bootStomp from '@iconify-icons/game-icons/boot-stomp';
import broadheadArrow from '@iconify-icons/game-icons/broadhead-arrow';
import burningPassion from '@iconify-icons/game-icons/burning-passion';
import cardBurn from '@iconify-icons/game-icons/card-burn';
import concentrationOrb from '@iconify-icons/game-icons/concentration-orb';
import condorEmblem from '@iconify-icons/game-icons/condor-emblem';
import crenelCrown from '@iconify-icons/game-icons/crenel-crown';
import crystalShine from '@iconify-icons/game-icons/crystal-shine';
import cutDiamond from '@iconify-icons/game-icons/cut-diamond';
import dragonBreath from '@iconify-icons/game-icons/dragon-breath';
import fangs from '@iconify-icons/game-icons/fangs';
import fireBreath from '@iconify-icons/game-icons/fire-breath';
import fireGem from '@iconify-icons/game-icons/fire-gem';
import fireball from '@iconify-icons/game-icons/fireball';
import flamingTrident from '@iconify-icons/game-icons/flaming-trident';
import foxHead from '@iconify-icons/game-icons/fox-head';
import frozenArrow from '@iconify-icons/game-icons/frozen-arrow';
import gauntlet from '@iconify-icons/game-icons/gauntlet';
import gecko from '@iconify-icons/game-icons/gecko';
import gemPendant from '@iconify-icons/game-icons/gem-pendant';
import hammerNails from '@iconify-icons/game-icons/hammer-nails';
import heavyArrow from '@iconify-icons/game-icons/heavy-arrow';
import horseHead from '@iconify-icons/game-icons/horse-head';
import ironMask from '@iconify-icons/game-icons/iron-mask';
import jellyfish from '@iconify-icons/game-icons/jellyfish';
import jetpack from '@iconify-icons/game-icons/jetpack';
import maceHead from '@iconify-icons/game-icons/mace-head';
import magicAxe from '@iconify-icons/game-icons/magic-axe';
import meteorImpact from '@iconify-icons/game-icons/meteor-impact';
import microscope from '@iconify-icons/game-icons/microscope';
import mirrorMirror from '@iconify-icons/game-icons/mirror-mirror';
import mustache from '@iconify-icons/game-icons/mustache';
import noseSide from '@iconify-icons/game-icons/nose-side';
import ouroboros from '@iconify-icons/game-icons/ouroboros';
import overlordHelm from '@iconify-icons/game-icons/overlord-helm';
import owl from '@iconify-icons/game-icons/owl';
import potionBall from '@iconify-icons/game-icons/potion-ball';
import puppet from '@iconify-icons/game-icons/puppet';
import queenCrown from '@iconify-icons/game-icons/queen-crown';
import raven from '@iconify-icons/game-icons/raven';
import rayGun from '@iconify-icons/game-icons/ray-gun';
import shieldBounces from '@iconify-icons/game-icons/shield-bounces';
import sittingDog from '@iconify-icons/game-icons/sitting-dog';
import snowflake1 from '@iconify-icons/game-icons/snowflake-1';
import sonicShoes from '@iconify-icons/game-icons/sonic-shoes';
import spartan from '@iconify-icons/game-icons/spartan';
import spellBook from '@iconify-icons/game-icons/spell-book';
import spikedShell from '@iconify-icons/game-icons/spiked-shell';
import strongMan from '@iconify-icons/game-icons/strong-man';
import torch from '@iconify-icons/game-icons/torch';
import unicorn from '@iconify-icons/game-icons/unicorn';
import vial from '@iconify-icons/game-icons/vial';
import walrusHead from '@iconify-icons/game-icons/walrus-head';
import warPick from '@iconify-icons/game-icons/war-pick';
import wizardStaff from '@iconify-icons/game-icons/wizard-staff';

/** Heroes, guardians, pets, equipment and helpers, by name. */
export const HERO_GLYPHS = {
  'Barbarian King': overlordHelm,
  'Archer Queen': queenCrown,
  'Grand Warden': wizardStaff,
  'Royal Champion': spartan,
  'Minion Prince': batWing,
  'Dragon Duke': dragonBreath,
  'L.A.S.S.I': sittingDog,
  'Mighty Yak': bison,
  'Electro Owl': owl,
  Unicorn: unicorn,
  Phoenix: condorEmblem,
  'Poison Lizard': gecko,
  Diggy: armadillo,
  Frosty: walrusHead,
  'Spirit Fox': foxHead,
  'Angry Jelly': jellyfish,
  Sneezy: noseSide,
  'Greedy Raven': raven,
  Longshot: ballista,
  Smasher: maceHead,
  Logger: axeInLog,
  "Builder's Apprentice": hammerNails,
  'Lab Assistant': microscope,
  Alchemist: potionBall,
  Prospector: warPick,
  'Barbarian Puppet': puppet,
  'Rage Vial': vial,
  'Archer Puppet': puppet,
  'Invisibility Vial': vial,
  'Eternal Tome': spellBook,
  'Life Gem': crystalShine,
  'Seeking Shield': shieldBounces,
  'Royal Gem': cutDiamond,
  'Earthquake Boots': bootStomp,
  'Hog Rider Puppet': puppet,
  'Giant Gauntlet': gauntlet,
  Vampstache: mustache,
  'Haste Vial': vial,
  'Rocket Spear': flamingTrident,
  'Spiky Ball': spikedShell,
  'Frozen Arrow': frozenArrow,
  'Monolith Arrow': broadheadArrow,
  'Giant Arrow': heavyArrow,
  'Heroic Torch': torch,
  'Healer Puppet': puppet,
  Fireball: fireball,
  'Rage Gem': fireGem,
  'Snake Bracelet': ouroboros,
  'Healing Tome': bookAura,
  'Dark Crown': crenelCrown,
  'Magic Mirror': mirrorMirror,
  'Electro Boots': sonicShoes,
  'Lavaloon Puppet': puppet,
  'Henchmen Puppet': puppet,
  'Dark Orb': concentrationOrb,
  'Metal Pants': armoredPants,
  'Noble Iron': ironMask,
  'Action Figure': strongMan,
  'Meteor Staff': meteorImpact,
  'Frost Flake': snowflake1,
  'Stick Horse': horseHead,
  'Fire Heart': burningPassion,
  'Rocket Backpack': jetpack,
  'Stun Blaster': rayGun,
  'Flame Blower': fireBreath,
  'Electro Fangs': fangs,
  'Revenge Deck': cardBurn,
  'Portal Pendant': gemPendant,
  'Blizzard Axe': magicAxe,
};
