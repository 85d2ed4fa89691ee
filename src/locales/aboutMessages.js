export const ABOUT_MESSAGES = {
  en: {
    tagline: 'The leaving checklist',
    version: (version) => `Version ${version}`,
    privacy: 'Privacy',
    privacyTitle: 'Nothing leaves this phone',
    privacyPromise: 'Doorstep has no account, no ads and no tracking, and never uses the internet.',
    backupNote: 'Your items and times are also left out of backups, so a new phone starts empty.',
    details: 'Details',
    emptyLog: {
      title: 'No errors',
      description: 'If saving or loading ever fails, the details show here.',
    },
    unreadableLog: {
      title: "Couldn't load the log",
      description: 'Go back and try again in a moment.',
    },
  },
  ko: {
    tagline: '외출 전 체크리스트',
    version: (version) => `버전 ${version}`,
    privacy: '개인정보',
    privacyTitle: '휴대폰 밖으로 나가지 않아요',
    privacyPromise: '도어스텝에는 계정도, 광고도, 추적도 없어요. 인터넷도 쓰지 않아요.',
    backupNote: '항목과 기록은 백업에도 들어가지 않아서, 새 휴대폰에서는 빈 목록으로 시작해요.',
    details: '자세히',
    emptyLog: {
      title: '오류가 없어요',
      description: '저장이나 불러오기에 실패하면\n여기에서 내용을 볼 수 있어요.',
    },
    unreadableLog: {
      title: '기록을 불러오지 못했어요',
      description: '잠시 뒤에 다시 열어 주세요.',
    },
  },
};
