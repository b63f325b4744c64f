/** An expected failure. `messageKey` and `params` select the translated text that explains it. */
export class UserFacingError extends Error {
  constructor(messageKey, params = {}) {
    super(`${messageKey} ${JSON.stringify(params)}`);
    this.name = 'UserFacingError';
    this.messageKey = messageKey;
    this.params = params;
  }
}
