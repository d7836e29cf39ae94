import { useStore } from 'zustand';
import { reloadOpenCalls } from '../services/calls/openCalls';
import { openCallsStore } from '../services/calls/openCallsStore';

export function useOpenCalls() {
  return { ...useStore(openCallsStore), reload: reloadOpenCalls };
}
