import type { ReactElement } from 'react';
import { Choice, Section, Toggle } from './controls.tsx';
import type { LaunchedPhone } from './PhoneFrame.tsx';
import { useStore } from './useStore.ts';

const TOGGLES = [
  ['offline', 'Offline'],
  ['locationDenied', 'Location denied'],
  ['locationApproximate', 'Approximate location only'],
  ['backgroundDenied', 'Background location denied'],
  ['screenReader', 'Screen reader'],
] as const;
const TEXT_SIZES = [1, 1.5, 2].map(
  scale => [scale, `${scale * 100}%`] as const,
);

export function PhoneControls({
  page,
  simulator,
}: LaunchedPhone): ReactElement {
  const { links, pushGateway, switches } = simulator;
  const state = useStore(switches);
  return (
    <Section title="Phone">
      {TOGGLES.map(([name, label]) => (
        <Toggle
          key={name}
          label={label}
          isOn={state[name]}
          onChange={isOn => switches.set({ [name]: isOn })}
        />
      ))}
      <Choice
        label="Text size"
        options={TEXT_SIZES}
        value={state.textScale}
        onChange={textScale => switches.set({ textScale })}
      />
      <div className="buttons">
        <button onClick={() => page.location.reload()}>Relaunch the app</button>
        <button onClick={() => pushGateway.emit()}>Test notification</button>
      </div>
      <form
        className="setting"
        action={form => links.open(String(form.get('link')))}
      >
        <input
          name="link"
          type="url"
          required
          aria-label="Link to open in the app"
          placeholder="evenway://…"
        />
        <button>Open link</button>
      </form>
    </Section>
  );
}
