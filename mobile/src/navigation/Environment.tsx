import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StatusBar, useColorScheme } from 'react-native';
import { useDevice } from '../hooks/useDevice.ts';
import { useAppSelector } from '../hooks/useStore.ts';
import { selectOnline } from '../store/phone/slice.ts';
import {
  selectDateLocale,
  selectLanguage,
  selectPreferences,
} from '../store/preferences/slice.ts';
import { LookContext, type Look } from '../styles/theme.ts';
import {
  SurroundingsContext,
  type Surroundings,
} from '../utils/surroundings.ts';

function useReducedMotion(): boolean {
  const [reduced, setReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setReduced,
    );
    return () => subscription.remove();
  }, []);
  return reduced;
}

/** Turns the preferences and the phone's settings into what components read, since they never touch the store. */
export function Environment({ children }: { children: ReactNode }): ReactNode {
  const { system, screenReader } = useDevice();
  const { theme: chosenTheme, units } = useAppSelector(selectPreferences);
  const phoneTheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = chosenTheme === 'system' ? phoneTheme : chosenTheme;
  const roundHeadings = useAppSelector(selectLanguage) === 'en';
  const reducedMotion = useReducedMotion();
  const dateLocale = useAppSelector(selectDateLocale);
  const online = useAppSelector(selectOnline);

  const look = useMemo(
    (): Look => ({ theme, roundHeadings, reducedMotion }),
    [theme, roundHeadings, reducedMotion],
  );
  const abilities = useMemo(
    () => ({
      nowMs: () => system.nowMs(),
      announce: screenReader.announce,
      focusView: screenReader.focusView,
    }),
    [system, screenReader],
  );
  const surroundings = useMemo(
    (): Surroundings => ({ ...abilities, online, units, dateLocale }),
    [abilities, online, units, dateLocale],
  );

  return (
    <LookContext value={look}>
      <SurroundingsContext value={surroundings}>
        <StatusBar
          barStyle={theme === 'dark' ? 'light-content' : 'dark-content'}
        />
        {children}
      </SurroundingsContext>
    </LookContext>
  );
}
