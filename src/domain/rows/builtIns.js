import { EMPTY_DATASET } from '../tables';
import { listTranslations } from '../translations';

const NUMBERED_LEVEL_COUNT = 10;
const WOMENS_EVENT_NAMES = ['Vault', 'Uneven Bars', 'Balance Beam', 'Floor'];
const MENS_EVENT_NAMES = ['Floor', 'Pommel Horse', 'Rings', 'Vault', 'Parallel Bars', 'High Bar'];
const MEET_TYPE_NAMES = ['Invitational', 'Sectional', 'State', 'Regional', 'National'];

export const DEFAULT_MEET_TYPE_ID = 'meet-type-invitational';

const toSlug = (name) => name.toLowerCase().replaceAll(' ', '-');

// Ids and timestamps are constant, so built-in rows are identical on every device.
const createBuiltInRow = (id, fields) => ({
  id,
  ...fields,
  builtIn: true,
  hidden: false,
  createdAt: 0,
  updatedAt: 0,
  deleted: false,
});

const createEvents = (gender, names) =>
  names.map((name, sortOrder) =>
    createBuiltInRow(toSlug(`event ${gender} ${name}`), {
      name,
      gender,
      sortOrder,
      inAllAround: true,
    }),
  );

const numberedLevels = Array.from({ length: NUMBERED_LEVEL_COUNT }, (_, index) =>
  createBuiltInRow(`level-${index + 1}`, { name: `Level ${index + 1}`, sortOrder: index }),
);

/** The dataset of a fresh install. */
export const INITIAL_DATASET = {
  ...EMPTY_DATASET,
  levels: [
    ...numberedLevels,
    createBuiltInRow('level-elite', { name: 'Elite', sortOrder: NUMBERED_LEVEL_COUNT }),
  ],
  events: [...createEvents('F', WOMENS_EVENT_NAMES), ...createEvents('M', MENS_EVENT_NAMES)],
  meetTypes: MEET_TYPE_NAMES.map((name) => createBuiltInRow(toSlug(`meet type ${name}`), { name })),
};

/** The name of a custom item, or the names of a built-in one in every language. */
export const listItemNames = (item) =>
  item.builtIn ? listTranslations(`builtIn.names.${item.id}`) : [item.name];

export const findBuiltInRow = (tableName, id) =>
  INITIAL_DATASET[tableName].find((row) => row.id === id);
