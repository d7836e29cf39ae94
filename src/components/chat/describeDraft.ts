import type { TFunction } from 'i18next';

import type { MessageDraft } from '../../services/chat/pendingMessage';

export function describeDraft(t: TFunction, draft: MessageDraft): string {
  if (draft.kind === 'voice') return t('chat.voice.message');
  return draft.kind === 'text' ? draft.text : t(`chat.quickReplies.${draft.key}`);
}
