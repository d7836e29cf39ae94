import { StackActions } from '@react-navigation/native';
import { declineConfirmation } from '../../services/feedback/confirmation';
import { closeAllSheets } from '../../services/feedback/sheetClosing';
import { navigationRef } from './navigationRef';

/** Removes every dialog, sheet and screen that covers the open board. */
export function returnToBoard(): void {
  declineConfirmation();
  closeAllSheets();
  const isBoardCovered = navigationRef.isReady() && navigationRef.getRootState()?.index !== 0;
  if (isBoardCovered) navigationRef.dispatch(StackActions.popToTop());
}
