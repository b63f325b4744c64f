// For tests and the preview only. The app itself has no default password.
export const SAMPLE_PIN = '2468';
export const OTHER_PIN = '1357';
