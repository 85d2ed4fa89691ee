function splitKeywords(keywordList) {
  return keywordList.split(',').map((keyword) => keyword.trim().replaceAll('_', ' '));
}

/**
 * Returns `{ iconKey, keywords }`. `keywordList` is lower-case and comma-separated. "_" stands for
 * a leading or trailing space: "_id" matches "work id" and not "video".
 *
 * `keywords` is split on first access, because the iOS widget evaluates every rule module on each
 * tap with the JIT off.
 */
export function createRule(iconKey, keywordList) {
  let keywords;
  return {
    iconKey,
    get keywords() {
      keywords ??= splitKeywords(keywordList);
      return keywords;
    },
  };
}

/** Returns a rule for words that contain a later keyword by accident, and so get their letter. */
export function createLetterRule(keywordList) {
  return createRule(null, keywordList);
}
