import { toNameKey } from '../text';
import {
  BOOLEAN,
  createEnumField,
  createIntegerField,
  createNameField,
  makeOptional,
} from './fields';
import { combineGenders, EVENT_GENDERS } from './genders';
import { compareLevelOrders } from './levelOrder';
import { compareNames } from './ordering';

const ITEM_FIELDS = {
  name: createNameField(30),
  builtIn: makeOptional(BOOLEAN, false),
  hidden: makeOptional(BOOLEAN, false),
};

const SORT_ORDER = createIntegerField({
  min: Number.MIN_SAFE_INTEGER,
  max: Number.MAX_SAFE_INTEGER,
});

const getNameKey = (item) => toNameKey(item.name);

/** The custom lists of Settings. */
export const LIST_TABLES = {
  events: {
    fields: {
      ...ITEM_FIELDS,
      gender: createEnumField(EVENT_GENDERS),
      sortOrder: SORT_ORDER,
      inAllAround: BOOLEAN,
    },
    getUniqueKey: getNameKey,
    // An event for both genders duplicates every event of its name.
    areDistinct: (event, other, namesakes) =>
      event.gender !== other.gender && namesakes.every(({ gender }) => gender !== 'Both'),
    combineDuplicates: (events) => ({ gender: combineGenders(events, 'Both') }),
    compareRows: (left, right) => left.sortOrder - right.sortOrder || compareNames(left, right),
  },
  levels: {
    fields: { ...ITEM_FIELDS, sortOrder: SORT_ORDER },
    getUniqueKey: getNameKey,
    compareRows: (left, right) =>
      left.sortOrder - right.sortOrder ||
      compareLevelOrders(left, right) ||
      compareNames(left, right),
  },
  meetTypes: {
    fields: ITEM_FIELDS,
    getUniqueKey: getNameKey,
    compareRows: (left, right) => left.createdAt - right.createdAt || compareNames(left, right),
  },
};
