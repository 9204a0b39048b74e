import type { PinAction, PinCategory, TrailTag } from '@evenway/core';
import type { Profile } from '../apiUser.ts';

export interface Neighbour {
  profile: Profile;
  walks: number;
  review: { rating: number; body: string };
  caption: string;
  pin: { category: PinCategory; note: string };
  /** Written on this neighbour's pin by the next one. */
  reply: { action: PinAction; body: string };
  ownTrail?: { name: string; description: string; tags: TrailTag[] };
}

export const NEIGHBOURS: Neighbour[] = [
  {
    profile: {
      email: 'sample-wheels@example.com',
      nickname: 'Sample Wheels',
      mobilityProfile: 'wheelchair',
    },
    walks: 4,
    review: {
      rating: 5,
      body: 'Smooth all the way, and wide enough for two chairs to pass.',
    },
    caption: 'An easy morning roll with no help needed.',
    pin: {
      category: 'brokenPavement',
      note: 'Roots have lifted the paving. Keep to the left.',
    },
    reply: {
      action: 'confirm',
      body: 'Still uneven, but you can get by slowly.',
    },
    ownTrail: {
      name: 'Sample short roll',
      description: 'The easiest part of a longer trail, for tired arms.',
      tags: ['stepFree', 'paved'],
    },
  },
  {
    profile: {
      email: 'sample-cane@example.com',
      nickname: 'Sample Cane',
      mobilityProfile: 'walker',
    },
    walks: 2,
    review: {
      rating: 4,
      body: 'Level and shady. One more bench would be welcome.',
    },
    caption: 'Made it to the end with a single rest.',
    pin: {
      category: 'construction',
      note: 'Roadworks take up half of the path.',
    },
    reply: { action: 'resolve', body: 'The fence was gone this morning.' },
  },
  {
    profile: {
      email: 'sample-pram@example.com',
      nickname: 'Sample Pram',
      mobilityProfile: 'pram',
    },
    walks: 3,
    review: {
      rating: 3,
      body: 'Quiet enough for a nap, but I had to lift the pram once.',
    },
    caption: 'Lovely, apart from one step. I have pinned it.',
    pin: { category: 'step', note: 'One high step, with no ramp beside it.' },
    reply: { action: 'none', body: 'Thank you. I will take another way.' },
    ownTrail: {
      name: 'Sample nap-time stroll',
      description: 'A short, quiet stretch that stops well before the step.',
      tags: ['paved'],
    },
  },
];
