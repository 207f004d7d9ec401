import about from './about.json';
import common from './common.json';
import draft from './draft.json';
import kinds from './kinds.json';
import library from './library.json';
import mixer from './mixer.json';
import mixes from './mixes.json';
import own from './own.json';
import player from './player.json';
import reminders from './reminders.json';
import settings from './settings.json';
import shell from './shell.json';
import sounds from './sounds.json';
import sync from './sync.json';
import timer from './timer.json';
import unlock from './unlock.json';

export const en = {
  about,
  common,
  draft,
  kinds,
  library,
  mixer,
  mixes,
  own,
  player,
  reminders,
  settings,
  shell,
  sounds,
  sync,
  timer,
  unlock,
};
