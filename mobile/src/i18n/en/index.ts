import { fieldProblemsEn } from '@evenway/core';
import { common } from './common.ts';
import { cues } from './cues.ts';
import { feed } from './feed.ts';
import { friends } from './friends.ts';
import { map } from './map.ts';
import { me } from './me.ts';
import { notices } from './notices.ts';
import { pins } from './pins.ts';
import { preferences } from './preferences.ts';
import { reports } from './reports.ts';
import { reviews } from './reviews.ts';
import { signIn } from './signIn.ts';
import { terms } from './terms.ts';
import { trail } from './trail.ts';
import { trailForm } from './trailForm.ts';
import { units } from './units.ts';
import { walk } from './walk.ts';

export const en = {
  common,
  cues,
  feed,
  friends,
  map,
  me,
  notices,
  pins,
  preferences,
  reports,
  reviews,
  signIn,
  terms,
  trail,
  trailForm,
  units,
  walk,
  problems: fieldProblemsEn,
};
