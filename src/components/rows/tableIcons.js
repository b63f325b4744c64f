export const TABLE_ICONS = {
  levels: 'stairs',
  events: 'gymnastics',
  meetTypes: 'tag-outline',
  schools: 'school-outline',
  teams: 'account-group-outline',
  gymnasts: 'account-outline',
  meets: 'podium',
  targets: 'flag-outline',
  scores: 'scoreboard-outline',
};
