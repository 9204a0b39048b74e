import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { StackParams } from '../utils/routes.ts';

export const Stack = createNativeStackNavigator<StackParams>();
