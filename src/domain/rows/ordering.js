// `numeric` sorts "Level 2" before "Level 10".
const collator = new Intl.Collator('en', { numeric: true });

export const compareText = (left, right) => collator.compare(left, right);

// The final tie-breaker, so that every device shows the same order.
const compareIds = (left, right) => Number(left.id > right.id) - Number(left.id < right.id);

const compareNames = (left, right) => compareText(left.name, right.name) || compareIds(left, right);

const compareSortOrders = (left, right) =>
  left.sortOrder - right.sortOrder || compareNames(left, right);

const ROW_COMPARATORS = {
  levels: compareSortOrders,
  events: compareSortOrders,
  meetTypes: (left, right) => left.createdAt - right.createdAt || compareNames(left, right),
  schools: compareNames,
  teams: compareNames,
  gymnasts: (left, right) =>
    compareText(left.lastName, right.lastName) ||
    compareText(left.firstName, right.firstName) ||
    compareIds(left, right),
  meets: (left, right) =>
    compareText(right.date, left.date) ||
    right.createdAt - left.createdAt ||
    compareNames(left, right),
};

/** Returns a copy of `rows` in display order. Meets are newest first. */
export const sortRows = (tableName, rows) => [...rows].sort(ROW_COMPARATORS[tableName]);
