import { registerRootComponent } from 'expo';

import App from './App';

// Expo passes its root component props of its own, and App takes only stand-ins for tests.
registerRootComponent(() => <App />);
