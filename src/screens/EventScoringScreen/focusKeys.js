export const NUMBER_FOCUS_KEY = 'number';

export const toFocusKey = ({ meetId, gymnastId, eventId }) => `${meetId}/${gymnastId}/${eventId}`;

/** Returns the routine key of a score field's `focusKey`, or null for any other. */
export function parseFocusKey(focusKey) {
  if (focusKey === null || focusKey === NUMBER_FOCUS_KEY) return null;
  const [meetId, gymnastId, eventId] = focusKey.split('/');
  return { meetId, gymnastId, eventId };
}
