export const MIN_PASSWORD_LENGTH = 4;

/** Returns `{ [field]: errorKey }`, with false for a valid field. */
export const validatePasswordForm = ({ currentPassword, newPassword, confirmation }) => ({
  currentPassword: currentPassword === '' && 'password.currentRequired',
  newPassword: [...newPassword].length < MIN_PASSWORD_LENGTH && 'password.tooShort',
  confirmation: confirmation !== newPassword && 'password.mismatch',
});
