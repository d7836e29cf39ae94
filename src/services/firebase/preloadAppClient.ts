// Imported first by the entry point, so that on the web Firebase downloads while the other modules
// evaluate and the first screen renders. After a failure, `loadAppClient` requests it again.

// On the web, `import()` needs the chunk loader that this module installs.
import 'expo';

import('./appClient').catch((error: unknown) => console.warn('Firebase failed to preload', error));
