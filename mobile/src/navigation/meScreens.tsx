import { EditProfileScreen } from '../screens/EditProfileScreen.tsx';
import { MyPinsScreen } from '../screens/MyPinsScreen.tsx';
import { MyTrailsScreen } from '../screens/MyTrailsScreen.tsx';
import { MyWalksScreen } from '../screens/MyWalksScreen.tsx';
import { PastWalkScreen } from '../screens/PastWalkScreen.tsx';
import { PreferencesScreen } from '../screens/PreferencesScreen.tsx';
import { SavedTrailsScreen } from '../screens/SavedTrailsScreen.tsx';
import { UploadsScreen } from '../screens/UploadsScreen.tsx';
import { Stack } from './stack.ts';

export const meScreens = (
  <>
    <Stack.Screen name="MyTrails" component={MyTrailsScreen} />
    <Stack.Screen name="MyWalks" component={MyWalksScreen} />
    <Stack.Screen name="PastWalk" component={PastWalkScreen} />
    <Stack.Screen name="MyPins" component={MyPinsScreen} />
    <Stack.Screen name="SavedTrails" component={SavedTrailsScreen} />
    <Stack.Screen name="Uploads" component={UploadsScreen} />
    <Stack.Screen name="Preferences" component={PreferencesScreen} />
    <Stack.Screen name="EditProfile" component={EditProfileScreen} />
  </>
);
