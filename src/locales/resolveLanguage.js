/** Returns the message language, 'ko' or 'en', for a BCP 47 `languageTag` such as "ko-KR". */
export function resolveLanguage(languageTag) {
  return /^ko(?:[-_]|$)/i.test(languageTag) ? 'ko' : 'en';
}
