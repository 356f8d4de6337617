export const NOTIFICATION_STYLES = ['discreet', 'detailed', 'off'];

const DISCREET_TITLE = 'New update';

/** Returns the `{title, body?}` that may leave the app under `style`, or null if nothing may. */
export function applyNotificationStyle(style, {title, body}) {
  if (style === 'off') {
    return null;
  }
  return style === 'detailed' ? {title, body} : {title: DISCREET_TITLE};
}
