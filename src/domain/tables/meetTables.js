import { MAX_SCORE_VALUE, MAX_TOTAL_VALUE } from '../points';
import {
  BOOLEAN,
  createEnumField,
  createIntegerField,
  createListField,
  createObjectField,
  createPointsField,
  createReferenceField,
  createTextField,
  FLAG,
  ID,
  makeOptional,
  TIMESTAMP,
} from './fields';
import { GYMNAST_GENDERS } from './genders';

const GENDER = createEnumField(GYMNAST_GENDERS);
const POSITION = createIntegerField({ min: 1, max: 9999 });
const SCORE_POINTS = createPointsField(MAX_SCORE_VALUE);

/** A rank that the user typed or imported. */
const OFFICIAL_RANK = makeOptional(createObjectField({ position: POSITION, isTied: BOOLEAN }));

/** What was typed into the calculator. `inputs` are the judges' scores, or D and E. */
const CALCULATION = createObjectField({
  mode: createEnumField(['average', 'sum']),
  inputs: createListField(SCORE_POINTS, { min: 2, max: 6 }),
  deduction: SCORE_POINTS,
});

const GYMNAST_IN_MEET = {
  meetId: createReferenceField('meets', 'cascade'),
  gymnastId: createReferenceField('gymnasts', 'cascade'),
};

// A Mixed team has a result for each gender.
const TEAM_IN_MEET = {
  meetId: createReferenceField('meets', 'cascade'),
  teamId: createReferenceField('teams', 'cascade'),
  gender: GENDER,
};

/** What a meet records. These rows are held and stored meet by meet. */
export const MEET_TABLES = {
  scores: {
    ownerField: 'gymnastId',
    keyFields: { ...GYMNAST_IN_MEET, eventId: createReferenceField('events', 'restrict') },
    fields: {
      value: SCORE_POINTS,
      calculation: makeOptional(CALCULATION),
      officialRank: OFFICIAL_RANK,
    },
    // A score has an id, so that values which two devices entered for one routine both survive.
    metadata: {
      id: ID,
      createdAt: makeOptional(TIMESTAMP),
      // True while the routine has another score with a later value.
      isSuperseded: FLAG,
      // The times of the earlier values of this score.
      replacedTimes: makeOptional(createListField(TIMESTAMP, { min: 1, max: Infinity })),
    },
  },
  entries: {
    ownerField: 'gymnastId',
    keyFields: GYMNAST_IN_MEET,
    fields: {
      teamId: createReferenceField('teams', 'keep'),
      levelId: createReferenceField('levels', 'restrict'),
      division: createTextField(60),
      number: createTextField(10),
      isAbsent: FLAG,
      officialRank: OFFICIAL_RANK,
    },
  },
  routines: {
    ownerField: 'gymnastId',
    keyFields: { ...GYMNAST_IN_MEET, eventId: createReferenceField('events', 'cascade') },
    fields: {
      order: makeOptional(POSITION),
      isExhibition: FLAG,
      isScratched: FLAG,
      // Set only if the routine counts for another team than its entry.
      teamId: makeOptional(createReferenceField('teams', 'keep')),
    },
  },
  teamEntries: {
    ownerField: 'teamId',
    keyFields: TEAM_IN_MEET,
    fields: { officialRank: OFFICIAL_RANK },
  },
  teamTotals: {
    ownerField: 'teamId',
    keyFields: { ...TEAM_IN_MEET, eventId: createReferenceField('events', 'restrict') },
    fields: { value: createPointsField(MAX_TOTAL_VALUE) },
  },
  deductions: {
    ownerField: 'teamId',
    // The content is the key, so that a deduction which two devices recorded is subtracted once.
    // `occurrence` numbers the equal deductions of one team.
    keyFields: {
      ...TEAM_IN_MEET,
      value: SCORE_POINTS,
      occurrence: POSITION,
      reason: createTextField(60),
    },
    fields: {},
  },
  expectedEvents: {
    ownerField: 'gender',
    // The app derives these rows, so they must not bring back a deleted meet.
    keyFields: {
      meetId: createReferenceField('meets', 'keep'),
      gender: GENDER,
      eventId: createReferenceField('events', 'keep'),
    },
    fields: {},
  },
};
