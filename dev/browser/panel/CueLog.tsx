import type { ReactElement } from 'react';
import { Section } from './controls.tsx';
import type { LaunchedPhone } from './PhoneFrame.tsx';
import { useStore } from './useStore.ts';

const SHOWN_CUES = 40;

export function CueLog({ simulator }: LaunchedPhone): ReactElement {
  const { cues, keptAwake, trackingInBackground } = useStore(simulator.output);
  return (
    <Section title="Spoken and felt">
      <small>
        {keptAwake ? 'Screen kept awake' : 'Screen may sleep'}
        {trackingInBackground && ', tracking in the background'}
      </small>
      <div
        className="cues"
        role="log"
        aria-label="Newest first"
        aria-live="off"
        tabIndex={0}
      >
        {cues.length === 0 && (
          <small>Voice cues and vibrations show here during a walk.</small>
        )}
        {cues
          .slice(-SHOWN_CUES)
          .reverse()
          .map(({ id, kind, text }) => (
            <p key={id}>
              <b>{kind}</b> {text}
            </p>
          ))}
      </div>
    </Section>
  );
}
