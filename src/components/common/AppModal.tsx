export { Modal as AppModal } from 'react-native';
