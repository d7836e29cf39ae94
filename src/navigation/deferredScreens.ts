// The web build's one lazy chunk of screens. With two, the modules that they share would move
// into a common chunk, which loads before the first paint.
export { PatientUnsentMessage } from '../components/chat/PatientUnsentMessage';
export { PatientChatScreen } from '../screens/chat/PatientChatScreen';
export { NavigatorRoot } from './NavigatorRoot';
