// `kind` is 'score' or 'rank', and `columnId` is an event id or ALL_AROUND.

export const toFocusKey = (kind, columnId) => `${kind}/${columnId}`;

/** Returns `{ kind, columnId }`, both undefined for a null `focusKey`. */
export function parseFocusKey(focusKey) {
  const [kind, columnId] = focusKey?.split('/') ?? [];
  return { kind, columnId };
}
