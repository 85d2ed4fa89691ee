// Korean replies put 항목 after a name, so that the particle does not depend on the name.
export const VOICE_MESSAGES = {
  en: {
    added: (name) => `Added ${name} to your checklist.`,
    cancelled: 'There was no name, so nothing was added.',
    checked: (name, timePhrase) => `Yes, you checked ${name} ${timePhrase}.`,
    notChecked: (name) => `${name} is not checked right now.`,
    lastChecked: (timePhrase) => `You last checked it ${timePhrase}.`,
    unknownItem: 'That item is no longer on your checklist.',
  },
  ko: {
    added: (name) => `${name} 항목을 추가했어요.`,
    cancelled: '이름이 없어서 추가하지 않았어요.',
    checked: (name, timePhrase) => `네, ${name} 항목은 ${timePhrase} 확인했어요.`,
    notChecked: (name) => `${name} 항목은 지금 확인 전이에요.`,
    lastChecked: (timePhrase) => `마지막으로 ${timePhrase} 확인했어요.`,
    unknownItem: '그 항목은 이제 체크리스트에 없어요.',
  },
};
