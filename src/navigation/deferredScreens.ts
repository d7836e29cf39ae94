// The web build's one lazy chunk of screens. With two, the modules that they share would move
// into a common chunk, which loads before the first paint.
export { PatientChatScreen } from '../screens/chat/PatientChatScreen';
export { patientOutbox } from '../services/chat/patientOutbox';
export { NavigatorRoot } from './NavigatorRoot';
