// Expo compiles only the top config file, so the one that this imports needs a loader.
import 'tsx/cjs';

export { default } from '../app.config';
