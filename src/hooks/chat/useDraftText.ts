import { create } from 'zustand';

const useDraftStore = create<Partial<Record<string, string>>>(() => ({}));

/** Unsent text that survives leaving the chat, as an incoming alert forces a nurse to. */
export function useDraftText(draftKey: string): [string, (text: string) => void] {
  const text = useDraftStore((drafts) => drafts[draftKey] ?? '');
  return [text, (nextText) => useDraftStore.setState({ [draftKey]: nextText })];
}
