export const NOTIFICATION_STYLES = ['discreet', 'detailed', 'off'];

/** The `scope` of the read marker for notifications. Every other scope is a circle ID. */
export const NOTIFICATIONS_READ_SCOPE = 'notifications';

const DISCREET_TITLE = 'New update';

/** Returns the `{title, body?}` that may leave the app under `style`, or null if nothing may. */
export function applyNotificationStyle(style, {title, body}) {
  if (style === 'off') {
    return null;
  }
  return style === 'detailed' ? {title, body} : {title: DISCREET_TITLE};
}
