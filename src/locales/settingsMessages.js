export const SETTINGS_MESSAGES = {
  en: {
    returnDelay: 'Repeating items return',
    returnDelays: {
      now: 'Immediately',
      '5m': '5 minutes',
      '30m': '30 minutes',
      '1h': '1 hour',
      nextDay: 'Next day',
    },
    immediateExample: 'They are back as soon as you finish.',
    delayExample: (finishPhrase, returnPhrase) =>
      `Finish ${finishPhrase} and they are back ${returnPhrase}.`,
    expiry: (hours) => `If you don't finish, each check lasts ${hours} hours.`,
    nextDayExpiry: (hours) =>
      `If you don't finish, each check lasts until midnight, and at least ${hours} hours.`,
    help: 'Help',
    reopenGuide: 'Reopen guide',
    appearance: 'Appearance',
    appearances: { system: 'System', light: 'Light', dark: 'Dark' },
    app: 'App',
    privacyNote: 'Everything stays on this phone.',
  },
  ko: {
    returnDelay: '반복 항목이 돌아오는 시간',
    returnDelays: {
      now: '바로',
      '5m': '5분 뒤',
      '30m': '30분 뒤',
      '1h': '1시간 뒤',
      nextDay: '다음 날',
    },
    immediateExample: '모두 확인하면 바로 돌아와요.',
    delayExample: (finishPhrase, returnPhrase) =>
      `${finishPhrase} 끝내면 ${returnPhrase} 돌아와요.`,
    expiry: (hours) => `일부만 확인하면 ${hours}시간 뒤에 확인이 풀려요.`,
    nextDayExpiry: (hours) =>
      `일부만 확인하면 자정에 확인이 풀리지만, 적어도 ${hours}시간은 유지돼요.`,
    help: '도움말',
    reopenGuide: '사용 안내 다시 보기',
    appearance: '화면 모드',
    appearances: { system: '시스템', light: '밝게', dark: '어둡게' },
    app: '앱',
    privacyNote: '모든 기록은 이 휴대폰에만 남아요.',
  },
};
