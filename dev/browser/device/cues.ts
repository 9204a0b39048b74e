import type {
  ScreenReader,
  Speech,
  Vibration,
} from '../../../mobile/src/ports/cues.ts';
import { logCue } from '../simulator/output.ts';
import { switches } from '../simulator/switches.ts';

export const speech: Speech = {
  speak(text, language) {
    logCue('spoken', text);
    const utterance = new SpeechSynthesisUtterance(text);
    utterance.lang = language;
    speechSynthesis.speak(utterance);
  },
  stop: () => speechSynthesis.cancel(),
};

export const vibration: Vibration = {
  buzz: pattern => logCue('felt', pattern),
};

// Closed, so that a search of the page finds an announced text only where the app shows it.
const liveRegion = document.createElement('div');
liveRegion.ariaLive = 'polite';
document
  .getElementById('announcements')!
  .attachShadow({ mode: 'closed' })
  .append(liveRegion);

export const screenReader: ScreenReader = {
  isOn: async () => switches.get().screenReader,
  announce(text) {
    logCue('announced', text);
    liveRegion.replaceChildren(text);
  },
  focusView(view) {
    view.focus();
    return () => {};
  },
};
