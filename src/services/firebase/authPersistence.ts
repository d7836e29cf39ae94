import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence, type Persistence } from 'firebase/auth';

declare module 'firebase/auth' {
  // The React Native build exports this function, but the package's types omit it.
  export function getReactNativePersistence(storage: typeof AsyncStorage): Persistence;
}

export const authPersistence = getReactNativePersistence(AsyncStorage);
