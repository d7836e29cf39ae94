import { readSettings } from './src/services/settings';
import { startApp } from './startApp';

startApp({ settings: readSettings() });
