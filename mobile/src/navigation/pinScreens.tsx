import { DropPinScreen } from '../screens/DropPinScreen.tsx';
import { EditPinScreen } from '../screens/EditPinScreen.tsx';
import { PinDetailScreen } from '../screens/PinDetailScreen.tsx';
import { Stack } from './stack.ts';

export const pinScreens = (
  <>
    <Stack.Screen name="DropPin" component={DropPinScreen} />
    <Stack.Screen name="EditPin" component={EditPinScreen} />
    <Stack.Screen name="PinDetail" component={PinDetailScreen} />
  </>
);
