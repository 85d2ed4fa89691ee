export const QUICK_ADD_MESSAGES = {
  en: {
    namePlaceholder: 'Parcel, umbrella…',
    hint: 'A one-time item. To say it instead, tap the microphone on the keyboard.',
    saveError: "Couldn't save, so nothing was added. Try again.",
    added: 'Added to your checklist',
  },
  ko: {
    namePlaceholder: '택배, 우산…',
    hint: '한 번만 챙길 항목이에요. 키보드의 마이크를 누르면 말로 입력할 수 있어요.',
    saveError: '저장하지 못해서 추가되지 않았어요. 다시 시도해 주세요.',
    added: '체크리스트에 추가했어요',
  },
};
