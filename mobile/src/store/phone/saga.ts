import { fork, put } from 'typed-redux-saga';
import { dispatchFrom, getServices, type Saga } from '../effects.ts';
import { phoneChanged } from './slice.ts';

export function* phoneSaga(): Saga {
  const { connectivity, system } = (yield* getServices()).device;
  yield* put(phoneChanged({ locale: system.locale() }));
  yield* fork(() =>
    dispatchFrom(emit =>
      connectivity.watch(online => emit(phoneChanged({ online }))),
    ),
  );
  yield* dispatchFrom(emit =>
    system.watchForeground(inForeground =>
      // The phone's language can only have changed while the app was away.
      emit(phoneChanged({ inForeground, locale: system.locale() })),
    ),
  );
}
