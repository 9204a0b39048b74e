import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { Column } from '../components/common/Layout.tsx';
import { useAppSelector } from '../hooks/useStore.ts';
import { CodeScreen } from '../screens/CodeScreen.tsx';
import { EmailScreen } from '../screens/EmailScreen.tsx';
import { LaunchScreen } from '../screens/LaunchScreen.tsx';
import { MapListScreen } from '../screens/MapListScreen.tsx';
import { InterruptedWalkPrompt } from '../screens/parts/walk/InterruptedWalkPrompt.tsx';
import { NoticeToast } from '../screens/parts/social/NoticeToast.tsx';
import { SignInScreen } from '../screens/SignInScreen.tsx';
import { TrailDetailScreen } from '../screens/TrailDetailScreen.tsx';
import { WelcomeScreen } from '../screens/WelcomeScreen.tsx';
import { selectHasProfile } from '../store/session/slice.ts';
import { useLook, usePalette } from '../styles/theme.ts';
import { MainTabs } from './MainTabs.tsx';
import { meScreens } from './meScreens.tsx';
import { pinScreens } from './pinScreens.tsx';
import { frameScreen } from './ScreenFrame.tsx';
import { socialScreens } from './socialScreens.tsx';
import { Stack } from './stack.ts';
import { TrailLinkOpener } from './TrailLinkOpener.ts';
import { walkScreens } from './walkScreens.tsx';

const signedOutScreens = (
  <>
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="Email" component={EmailScreen} />
    <Stack.Screen name="Code" component={CodeScreen} />
  </>
);

const newcomerScreens = (
  <Stack.Screen name="Welcome" component={WelcomeScreen} />
);

const signedInScreens = (
  <>
    <Stack.Screen
      name="Tabs"
      component={MainTabs}
      layout={({ children }) => children}
    />
    <Stack.Screen name="MapList" component={MapListScreen} />
    <Stack.Screen name="TrailDetail" component={TrailDetailScreen} />
    {walkScreens}
    {pinScreens}
    {socialScreens}
    {meScreens}
  </>
);

function useNavigationTheme(): Theme {
  const base = useLook().theme === 'dark' ? DarkTheme : DefaultTheme;
  const { page } = usePalette();
  return useMemo(
    () => ({ ...base, colors: { ...base.colors, background: page } }),
    [base, page],
  );
}

export function RootNavigator(): ReactNode {
  const theme = useNavigationTheme();
  const animation = useLook().reducedMotion ? 'none' : 'default';
  const status = useAppSelector(state => state.session.status);
  const hasProfile = useAppSelector(selectHasProfile);
  if (status === 'starting') {
    return <LaunchScreen />;
  }
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Column fill>
        <Stack.Navigator
          screenOptions={{ headerShown: false, animation }}
          screenLayout={frameScreen}
        >
          {status === 'signedOut'
            ? signedOutScreens
            : hasProfile
              ? signedInScreens
              : newcomerScreens}
        </Stack.Navigator>
        {hasProfile && <NoticeToast />}
        {hasProfile && <InterruptedWalkPrompt />}
        <TrailLinkOpener />
      </Column>
    </NavigationContainer>
  );
}
