import { getOnlyItem } from '../collections';

// `followChoices` is `{ [gymnastId]: isFollowed }`. Its ids may be deleted, joined or unknown.

function resolveGymnastId(gymnastId, gymnastsById) {
  const mergedInto = gymnastsById[gymnastId]?.mergedInto;
  return mergedInto ? resolveGymnastId(mergedInto, gymnastsById) : gymnastId;
}

/** Filters the live `gymnasts`. A device's only gymnast is followed until the user unfollows her. */
export function listFollowedGymnasts(gymnasts, gymnastsById, followChoices) {
  const isFollowedById = {};
  for (const [chosenId, isFollowed] of Object.entries(followChoices)) {
    isFollowedById[resolveGymnastId(chosenId, gymnastsById)] ||= isFollowed;
  }
  const onlyGymnast = getOnlyItem(gymnasts);
  return gymnasts.filter((gymnast) => isFollowedById[gymnast.id] ?? gymnast === onlyGymnast);
}

/** Sets the choice for `gymnastId`, and drops those for the rows that were joined into it. */
export const updateFollowChoices = (followChoices, gymnastId, isFollowed, gymnastsById) => ({
  ...Object.fromEntries(
    Object.entries(followChoices).filter(
      ([chosenId]) => resolveGymnastId(chosenId, gymnastsById) !== gymnastId,
    ),
  ),
  [gymnastId]: isFollowed,
});
