/** Each key is sent as it is and shown from the reader's catalog, under `chat.quickReplies`. */
export const QUICK_REPLY_KEYS = {
  patient: ['cannot_breathe', 'yes', 'no', 'in_pain', 'drip_beeping', 'feel_sick', 'thank_you'],
  staff: [
    'on_my_way',
    'stay_in_bed',
    'are_you_in_pain',
    'two_minutes',
    'what_do_you_need',
    'yes',
    'no',
  ],
} as const;

export type QuickReplyKey = (typeof QUICK_REPLY_KEYS)[keyof typeof QUICK_REPLY_KEYS][number];

/** This reply also raises the "I feel worse" alert. */
export const URGENT_QUICK_REPLY_KEY = 'cannot_breathe' satisfies QuickReplyKey;
