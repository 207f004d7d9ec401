/** Hides the warnings of failures that a test causes on purpose. */
export function muteWarnings() {
  jest.spyOn(console, 'warn').mockImplementation();
}
