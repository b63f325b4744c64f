import { toNameKey } from '../text';

export const XCEL_DIVISIONS_BY_CODE = {
  xb: 'Bronze',
  xs: 'Silver',
  xg: 'Gold',
  xp: 'Platinum',
  xd: 'Diamond',
  xsa: 'Sapphire',
};

export const formatXcelName = (division) => `Xcel ${division}`;

export const XCEL_LEVEL_NAMES = Object.values(XCEL_DIVISIONS_BY_CODE).map(formatXcelName);

// The usual custom levels, lowest first.
const ORDERED_NAME_KEYS = [...XCEL_LEVEL_NAMES, 'JV', 'Junior Varsity', 'Varsity'].map(toNameKey);

/** Returns -1 if the order of the level `name` is unknown. */
export const getLevelOrder = (name) => ORDERED_NAME_KEYS.indexOf(toNameKey(name));

export const compareLevelOrders = (left, right) =>
  getLevelOrder(left.name) - getLevelOrder(right.name);
