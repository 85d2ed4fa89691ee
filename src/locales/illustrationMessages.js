export const ILLUSTRATION_MESSAGES = {
  en: {
    tryHint: 'Try this example:\ntap a picture',
    tryAgainHint: 'Tap + to try again',
    siriPhrase: '“Add an item in Doorstep”',
    examplesTitle: 'Try all six',
    examplesNote:
      "These are examples, so they don't change your checklist. Here, + starts them over.",
  },
  ko: {
    tryHint: '예시예요.\n그림을 눌러 보세요',
    tryAgainHint: '+를 누르면 다시 해 볼 수 있어요',
    siriPhrase: '“도어스텝에 항목 추가”',
    examplesTitle: '위젯 6가지 써 보기',
    examplesNote: '예시라서 내 체크리스트는 바뀌지 않아요. 여기서는 +를 누르면 처음으로 돌아가요.',
  },
};
