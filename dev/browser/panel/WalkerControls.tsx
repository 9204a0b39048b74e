import { useEffect, useState, type ReactElement } from 'react';
import { Choice, Section, Toggle } from './controls.tsx';
import type { LaunchedPhone } from './PhoneFrame.tsx';
import { useStore } from './useStore.ts';

const SPEEDS = [1, 5, 20, 60].map(times => [times, `${times}×`] as const);
const SIGNALS = [
  ['good', 'Good'],
  ['weak', 'Weak'],
  ['lost', 'Lost'],
] as const;
const PICKS = [
  ['walk', 'Walk to…'],
  ['place', 'Place at…'],
] as const;

export function WalkerControls({ simulator }: LaunchedPhone): ReactElement {
  const { mapPicker, seenTrails, walking } = simulator;
  const settings = useStore(walking.settings);
  const { at, leftM } = useStore(walking.status);
  const hasTrail = useStore(seenTrails).list.length > 0;
  const [picking, setPicking] = useState<'walk' | 'place'>();

  useEffect(() => {
    if (!picking) {
      return;
    }
    mapPicker.start(point => {
      setPicking(undefined);
      if (picking === 'place') {
        walking.placeAt(point);
      } else {
        void walking.walkAlong([point]);
      }
    });
    return mapPicker.cancel;
  }, [mapPicker, picking, walking]);

  const doing =
    leftM > 0
      ? `Walking, ${Math.round(leftM)} m to go`
      : `Standing at ${at.lat.toFixed(5)}, ${at.lng.toFixed(5)}`;

  return (
    <Section title="Walker">
      {picking ? (
        <small role="alert">Click a point on the phone’s map.</small>
      ) : (
        <small>{doing}</small>
      )}
      <div className="buttons">
        <button disabled={!hasTrail} onClick={() => simulator.walkTrail()}>
          Walk the trail
        </button>
        <button disabled={leftM === 0} onClick={walking.stop}>
          Stop
        </button>
        {PICKS.map(([purpose, label]) => (
          <button
            key={purpose}
            aria-pressed={picking === purpose}
            onClick={() =>
              setPicking(picking === purpose ? undefined : purpose)
            }
          >
            {label}
          </button>
        ))}
      </div>
      <Choice
        label="Speed"
        options={SPEEDS}
        value={settings.speedUp}
        onChange={speedUp => walking.settings.set({ speedUp })}
      />
      <Choice
        label="GPS signal"
        options={SIGNALS}
        value={settings.signal}
        onChange={signal => walking.settings.set({ signal })}
      />
      <Toggle
        label="Stray off the route"
        isOn={settings.straying}
        onChange={straying => walking.settings.set({ straying })}
      />
      <Toggle
        label="Set off when a walk starts"
        isOn={settings.setsOffByItself}
        onChange={setsOffByItself => walking.settings.set({ setsOffByItself })}
      />
    </Section>
  );
}
