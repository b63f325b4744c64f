import {
  ASSIGNABLE_FIELDS,
  buildMap,
  formatEventShortName,
  getRoleKey,
  listEventReferences,
} from '../../domain';

export function formatRole(role, t) {
  if (!role) return t('csv.notUsed');
  if (!role.event) return t(`csv.fields.${role.field}`);
  const event = formatEventShortName(role.event.item ?? role.event, t);
  return role.field === 'eventRank' ? t('csv.eventRank', { event }) : event;
}

/** Every role that a column can take, as `{ value, label, role }`. `roles` may hold new events. */
export function buildRoleOptions(roles, tables, t) {
  const newEvents = roles
    .filter((role) => role?.event && !role.event.item)
    .map((role) => role.event);
  const events = [...listEventReferences(tables), ...newEvents];
  const fieldRoles = ASSIGNABLE_FIELDS.map((field) => ({ field }));
  const eventRoles = ['eventScore', 'eventRank'].flatMap((field) =>
    events.map((event) => ({ field, event })),
  );
  const eventsIndex = ASSIGNABLE_FIELDS.indexOf('allAround');
  const allRoles = [
    null,
    ...fieldRoles.slice(0, eventsIndex),
    ...eventRoles,
    ...fieldRoles.slice(eventsIndex),
  ];
  return [...buildMap(allRoles, getRoleKey)].map(([value, role]) => ({
    value,
    role,
    label: formatRole(role, t),
  }));
}
