import './src/services/firebase/preloadAppClient';
import { startApp } from './App';
import { readSettings } from './src/services/settings';

startApp({ settings: readSettings() });
