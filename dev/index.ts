// First, because it sets up Fast Refresh and the development server's chunk loader.
import 'expo';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { createElement } from 'react';
import { readSettings } from '../src/services/settings';
import { startApp } from '../startApp';
import { DemoPanel } from './DemoPanel';

// dev/start.ts sets these variables.
const host = String(process.env.EXPO_PUBLIC_EMULATOR_HOST);
const authPort = Number(process.env.EXPO_PUBLIC_AUTH_EMULATOR_PORT);
const firestorePort = Number(process.env.EXPO_PUBLIC_FIRESTORE_EMULATOR_PORT);
const functionsPort = Number(process.env.EXPO_PUBLIC_FUNCTIONS_EMULATOR_PORT);
const roomCode = process.env.EXPO_PUBLIC_DEMO_ROOM_CODE;

startApp({
  welcomeContent: roomCode ? createElement(DemoPanel, { roomCode }) : undefined,
  settings: { ...readSettings(), firestoreOrigin: `http://${host}:${firestorePort}` },
  configureAuth: (auth) =>
    connectAuthEmulator(auth, `http://${host}:${authPort}`, { disableWarnings: true }),
  configureFirestore: (firestore) => connectFirestoreEmulator(firestore, host, firestorePort),
  configureFunctions: (functions) => connectFunctionsEmulator(functions, host, functionsPort),
});
