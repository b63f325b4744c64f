// Both kinds of route take `{ id }`. A form without an id creates a row, and ListItemForm also
// takes `tableName`.

export const FORM_ROUTES = {
  levels: 'ListItemForm',
  events: 'ListItemForm',
  meetTypes: 'ListItemForm',
  schools: 'SchoolForm',
  teams: 'TeamForm',
  gymnasts: 'GymnastForm',
  meets: 'MeetForm',
  targets: 'TargetForm',
};

export const DETAIL_ROUTES = {
  schools: 'SchoolDetail',
  teams: 'TeamDetail',
  gymnasts: 'GymnastDetail',
  meets: 'MeetDetail',
};
