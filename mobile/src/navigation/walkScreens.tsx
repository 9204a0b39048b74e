import { EditTrailScreen } from '../screens/EditTrailScreen.tsx';
import { ImportGpxScreen } from '../screens/ImportGpxScreen.tsx';
import { SaveImportScreen } from '../screens/SaveImportScreen.tsx';
import { SaveRecordingScreen } from '../screens/SaveRecordingScreen.tsx';
import { WalkListScreen } from '../screens/WalkListScreen.tsx';
import { WalkScreen } from '../screens/WalkScreen.tsx';
import { WalkSummaryScreen } from '../screens/WalkSummaryScreen.tsx';
import { Stack } from './stack.ts';

export const walkScreens = (
  <>
    <Stack.Screen
      name="Walk"
      component={WalkScreen}
      // On iOS, panning the map from the left edge would otherwise close the screen.
      options={{ gestureEnabled: false }}
    />
    <Stack.Screen name="WalkList" component={WalkListScreen} />
    <Stack.Screen name="SaveRecording" component={SaveRecordingScreen} />
    <Stack.Screen name="WalkSummary" component={WalkSummaryScreen} />
    <Stack.Screen name="EditTrail" component={EditTrailScreen} />
    <Stack.Screen name="ImportGpx" component={ImportGpxScreen} />
    <Stack.Screen name="SaveImport" component={SaveImportScreen} />
  </>
);
