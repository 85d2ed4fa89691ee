// Keyed by the `errorCode` of a refused command. `limit` is the limit that was exceeded.
export const REFUSAL_MESSAGES = {
  en: {
    nameEmpty: () => 'Enter a name',
    nameTooLong: (limit) => `That name is too long. Use ${limit} characters or fewer.`,
    itemLimitReached: (limit) => `You can have up to ${limit} items. Delete one to add another.`,
    counterLimitReached: (limit) =>
      `You can have up to ${limit} counters. Delete one to add another.`,
  },
  ko: {
    nameEmpty: () => '이름을 입력해 주세요',
    nameTooLong: (limit) => `이름이 너무 길어요. ${limit}자 이내로 줄여 주세요.`,
    itemLimitReached: (limit) =>
      `항목은 ${limit}개까지 만들 수 있어요. 하나를 지우고 추가해 주세요.`,
    counterLimitReached: (limit) =>
      `카운터는 ${limit}개까지 만들 수 있어요. 하나를 지우고 추가해 주세요.`,
  },
};
