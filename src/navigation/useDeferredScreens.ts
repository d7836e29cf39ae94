import { useEffect } from 'react';
import { create } from 'zustand';
import { loadRequestedLanguage } from '../i18n/language';
import type * as DeferredScreens from './deferredScreens';

interface DeferredScreensState {
  screens: typeof DeferredScreens | null;
  hasFailed: boolean;
}

const useDeferredScreensStore = create<DeferredScreensState>(() => ({
  screens: null,
  hasFailed: false,
}));

/** Can be called again after a failure, which React.lazy would remember for good. */
export async function loadDeferredScreens(): Promise<DeferredScreensState['screens']> {
  useDeferredScreensStore.setState({ hasFailed: false });
  try {
    const [screens] = await Promise.all([import('./deferredScreens'), loadRequestedLanguage()]);
    useDeferredScreensStore.setState({ screens });
  } catch (error) {
    console.warn('The deferred screens failed to load', error);
    useDeferredScreensStore.setState({ hasFailed: true });
  }
  return useDeferredScreensStore.getState().screens;
}

export function useDeferredScreens(): DeferredScreensState {
  useEffect(() => void loadDeferredScreens(), []);
  return useDeferredScreensStore();
}
