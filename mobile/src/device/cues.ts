import type { Language } from '@evenway/core';
import Synthesizer from '@mhpdev/react-native-speech';
import { AccessibilityInfo, Platform, Vibration as Motor } from 'react-native';
import type { ScreenReader, Speech, Vibration } from '../ports/cues.ts';

const VOICES: Record<Language, string> = { en: 'en-US', ko: 'ko-KR' };

// Android alternates wait and buzz. An iOS buzz has one length, so its numbers are all waits.
const PATTERNS_MS = {
  notice: { android: [0, 250], ios: [0] },
  warning: { android: [0, 400, 150, 400, 150, 400], ios: [0, 600, 600] },
  arrival: { android: [0, 150, 200, 900], ios: [0, 1400] },
};

/** Outlasts a screen transition or a closing dialog, after which the system sets the focus itself. */
const FOCUS_DELAY_MS = 600;

// Some phones have no voice installed. Every alert is also shown and felt.
const carryOnUnspoken = (): void => {};

export const speech: Speech = {
  speak(text, language) {
    Synthesizer.speak(text, {
      language: VOICES[language],
      ducking: true,
      silentMode: 'ignore',
    }).catch(carryOnUnspoken);
  },
  stop() {
    Synthesizer.stop().catch(carryOnUnspoken);
  },
};

export const vibration: Vibration = {
  buzz(pattern) {
    const { android, ios } = PATTERNS_MS[pattern];
    Motor.vibrate(Platform.OS === 'ios' ? ios : android);
  },
};

export const screenReader: ScreenReader = {
  isOn: () => AccessibilityInfo.isScreenReaderEnabled(),
  announce(text) {
    AccessibilityInfo.announceForAccessibilityWithOptions(text, {
      queue: true,
    });
  },
  // `view.focus()` does nothing unless `view` is a TextInput.
  focusView(view) {
    const timer = setTimeout(
      () => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
      FOCUS_DELAY_MS,
    );
    return () => clearTimeout(timer);
  },
};
