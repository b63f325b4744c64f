import { weakMapMemoize } from 'reselect';
import { groupBy } from '../collections';
import { listItemNames, listLiveRows } from '../rows';
import { GYMNAST_GENDERS, isEventForGender } from '../tables';
import { toNameKey } from '../text';
import { listTranslations } from '../translations';
import { parseGender } from './genderText';
import { toHeaderKey } from './headerKeys';

/**
 * What a file means by an event's name. Women's and men's Vault share one.
 *
 * @typedef {object} EventReference
 * @property {string} name The stored name.
 * @property {string[]} genders The genders that have the event. Empty for one that is not stored.
 * @property {boolean} inAllAround
 * @property {object} [item] One of the stored events.
 * @property {'F' | 'M' | 'Both'} [gender] The gender that the file gives it.
 */

// In addition to the names, short names and codes of every language.
const ALIASES_BY_NAME = {
  Vault: ['V', 'VLT', 'Potro'],
  'Uneven Bars': ['Asymmetric Bars', 'Asimétricas', 'Paralelas asimétricas'],
  'Balance Beam': ['Barra de equilibrio', 'Equilibrio'],
  Floor: ['Floor Exercise', 'Floor Ex', 'FLR', 'Piso'],
  'Pommel Horse': ['Pommels', 'Caballo'],
  Rings: ['Still Rings'],
  'High Bar': ['Horizontal Bar', 'H Bar'],
};

const GENDER_SUFFIX_PATTERN = /^(.+) \(([^()]+)\)$/;
const OUTSIDE_SUFFIXES = listTranslations('scores.outsideAllAround').map((text) => ` · ${text}`);

export const listEventReferences = (tables) =>
  [...groupBy(listLiveRows(tables.events), (event) => toNameKey(event.name)).values()].map(
    (events) => ({
      name: events[0].name,
      genders: GYMNAST_GENDERS.filter((gender) =>
        events.some((event) => isEventForGender(event, gender)),
      ),
      inAllAround: events[0].inAllAround,
      item: events[0],
    }),
  );

export const createEventReference = (name, inAllAround = false) => ({
  name,
  genders: [],
  inAllAround,
});

const listAliases = ({ id, name, builtIn }) =>
  builtIn
    ? [
        ...listTranslations(`builtIn.shortNames.${id}`),
        ...listTranslations(`builtIn.codes.${id}`),
        ...(ALIASES_BY_NAME[name] ?? []),
      ]
    : [];

/** Returns `findByName(text)`, and `findByAlias(text)`, which also accepts codes and short names. */
export const createEventFinder = weakMapMemoize((tables) => {
  const references = listEventReferences(tables);
  const listPairs = (listNames, toKey) =>
    references.flatMap((event) => listNames(event.item).map((name) => [toKey(name), event]));
  const eventsByName = new Map(listPairs(listItemNames, toNameKey));
  const eventsByAlias = new Map([
    ...listPairs(listAliases, toHeaderKey),
    ...listPairs(listItemNames, toHeaderKey),
  ]);
  eventsByAlias.delete('');
  const findByName = (text) => eventsByName.get(toNameKey(text));
  return {
    findByName,
    findByAlias: (text) => findByName(text) ?? eventsByAlias.get(toHeaderKey(text)),
  };
});

/** Splits a header such as "Tumbling · Not in All Around (Women)" into its three parts. */
export function parseEventHeader(header) {
  const [, prefix, suffix = ''] = GENDER_SUFFIX_PATTERN.exec(header) ?? [];
  const gender = GYMNAST_GENDERS.find((value) => value === parseGender(suffix));
  const label = gender ? prefix : header;
  const outsideSuffix = OUTSIDE_SUFFIXES.find((text) => label.endsWith(text));
  const name = outsideSuffix ? label.slice(0, -outsideSuffix.length) : label;
  return { name, gender, inAllAround: !outsideSuffix };
}
