export const GYMNAST_GENDERS = ['F', 'M'];
export const TEAM_GENDERS = [...GYMNAST_GENDERS, 'Mixed'];
export const EVENT_GENDERS = [...GYMNAST_GENDERS, 'Both'];

export const isEventForGender = (event, gender) =>
  event.gender === gender || event.gender === 'Both';

/** The gender of `rows` if they share one, and `combinedGender` otherwise. */
export const combineGenders = (rows, combinedGender) =>
  rows.every((row) => row.gender === rows[0].gender) ? rows[0].gender : combinedGender;
