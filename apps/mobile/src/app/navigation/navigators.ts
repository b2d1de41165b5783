import { createDrawerNavigator } from '@react-navigation/drawer';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { Routes } from './routes';

export const Drawer = createDrawerNavigator();
export const Stack = createNativeStackNavigator<Routes>();

export { useDrawerStatus } from '@react-navigation/drawer';
