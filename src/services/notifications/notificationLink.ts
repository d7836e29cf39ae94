import { z } from 'zod';

/** What a notification refers to. It is stored in the notification, so it outlives the process. */
const notificationLinkSchema = z.object({
  screen: z.enum(['call', 'chat', 'help', 'home']),
  /** The call's id for `call` and `chat`, the help request's id for `help`, otherwise empty. */
  id: z.string(),
  /** The button of an arrival reminder marks the arrival instead of accepting. */
  kind: z.literal('arrival_reminder').optional(),
  /** On a ringing notification: when its alert was sent, which a decline has to state. */
  alertedAt: z.iso.datetime().optional(),
});

export type NotificationLink = z.infer<typeof notificationLinkSchema>;

export const HOME_LINK: NotificationLink = { screen: 'home', id: '' };

/** A notification posted by an earlier version of the app may hold other data. */
export function parseNotificationLink(data: unknown): NotificationLink {
  return notificationLinkSchema.catch(HOME_LINK).parse(data);
}
