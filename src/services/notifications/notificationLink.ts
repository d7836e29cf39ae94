import { z } from 'zod';

/** What a notification refers to. It is stored in the notification, so it outlives the process. */
const notificationTargetSchema = z.object({
  screen: z.enum(['call', 'chat', 'help', 'home']),
  /** The call's id for `call` and `chat`, the help request's id for `help`, otherwise empty. */
  id: z.string(),
  /** The button of an arrival reminder marks the arrival instead of accepting. */
  kind: z.literal('arrival_reminder').optional(),
});

export type NotificationTarget = z.infer<typeof notificationTargetSchema>;

export const HOME_TARGET: NotificationTarget = { screen: 'home', id: '' };

/** A notification posted by an earlier version of the app may hold other data. */
export function parseNotificationTarget(data: unknown): NotificationTarget {
  return notificationTargetSchema.catch(HOME_TARGET).parse(data);
}
