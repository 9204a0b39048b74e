import type { CallName, CallReply } from '@evenway/core';
import type { Backend } from '../../../mobile/src/ports/backend.ts';
import { inRealTime } from '../simulator/realTime.ts';
import { noteTrail } from '../simulator/seenTrails.ts';
import type { Simulator } from '../simulator/simulator.ts';

type Observers = { [Name in CallName]?: (reply: CallReply<Name>) => void };

/** Tells the simulator what the app is doing, and keeps its fast clock from the server. */
export function observedBy(simulator: Simulator, backend: Backend): Backend {
  const { account, clock, output } = simulator;
  const noteUser = ({ user }: CallReply<'updateMe'>): void =>
    account.set({ userId: user.id });
  const forgetUser = (): void => account.set({ userId: null });

  const observers: Observers = {
    signIn: noteUser,
    me: noteUser,
    signOut: forgetUser,
    deleteMe: forgetUser,
    trail: ({ trail }) => noteTrail(trail),
    uploadWalk({ walk }) {
      const { keptAwake, trackingInBackground } = output.get();
      if (walk.status !== 'active' && !keptAwake && !trackingInBackground) {
        clock.returnToRealTime();
      }
    },
  };

  return {
    ...backend,
    async call(name, input, options) {
      document.documentElement.lang = options.language;
      const sent = inRealTime(name, input, Date.now());
      const result = await backend.call(name, sent, options);
      if (result.ok) {
        observers[name]?.(result.reply);
      }
      return result;
    },
  };
}
