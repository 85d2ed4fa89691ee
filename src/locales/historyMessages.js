export const HISTORY_MESSAGES = {
  en: {
    emptyTitle: 'No recent checks',
    emptyDescription: (dayCount) =>
      `Check an item and its time shows here for up to ${dayCount} days.`,
    clearHistory: 'Clear history',
    clearDialog: {
      title: 'Clear history?',
      description: 'The times on this page are deleted. Your checklist stays as it is.',
      confirmLabel: 'Clear',
    },
  },
  ko: {
    emptyTitle: '최근 기록이 없어요',
    emptyDescription: (dayCount) =>
      `항목을 확인하면 그 시간이\n최대 ${dayCount}일 동안 여기에 남아요.`,
    clearHistory: '기록 지우기',
    clearDialog: {
      title: '기록을 지울까요?',
      description: '이 화면의 기록만 지워져요. 체크리스트는 그대로예요.',
      confirmLabel: '지우기',
    },
  },
};
