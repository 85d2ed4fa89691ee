export const WIDGET_CHOOSER_MESSAGES = {
  en: {
    singleItem: {
      prompt: 'Which item should this widget show?',
      emptyTitle: 'No items yet',
      emptyDescription: 'Add an item to your checklist, then tap the widget to choose it.',
    },
    counter: {
      prompt: 'Which counter should this widget add to?',
      emptyTitle: 'No counters yet',
      emptyDescription: 'Add one, and each tap on the widget counts it up.',
    },
    repeatingItem: 'Comes back every time',
    oneTimeItem: 'One time only',
    chooseLater: 'Choose later',
    saveError: "Couldn't save your choice",
  },
  ko: {
    singleItem: {
      prompt: '이 위젯에 어떤 항목을 보여 줄까요?',
      emptyTitle: '아직 항목이 없어요',
      emptyDescription: '체크리스트에 항목을 추가한 뒤 위젯을 눌러 골라 주세요.',
    },
    counter: {
      prompt: '이 위젯으로 무엇을 셀까요?',
      emptyTitle: '아직 카운터가 없어요',
      emptyDescription: '카운터를 추가하면 위젯을 누를 때마다 1씩 올라가요.',
    },
    repeatingItem: '나갈 때마다 확인해요',
    oneTimeItem: '한 번만 챙겨요',
    chooseLater: '나중에 고르기',
    saveError: '고른 내용을 저장하지 못했어요',
  },
};
