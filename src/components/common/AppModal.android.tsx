import { Modal, type ModalProps } from 'react-native';
import { useStore } from 'zustand';
import { lockScreenStore } from '../../services/lockScreen/lockScreenStore';

/**
 * Android attaches a Modal to the visible activity. While that may be the lock screen's, a Modal
 * would show without unlocking, and would be dismissed with that activity.
 */
export function AppModal(props: ModalProps) {
  const isAppCovered = useStore(lockScreenStore, (state) => state.isAppCovered);
  return isAppCovered ? null : <Modal {...props} />;
}
