export const STORAGE_MESSAGES = {
  en: {
    retry: 'Retry',
    ok: 'OK',
    loadErrorTitle: "Couldn't load data",
    loadErrorDescription: 'Nothing was changed.\nTry again in a moment.',
    saveErrorTitle: "Couldn't save",
    saveErrorDescription: 'Your latest changes are only on this screen.',
    refusedTitle: (name) => `Couldn't add ${name}`,
    notices: {
      recordsRestored: {
        title: 'Your data was restored',
        description:
          'Some saved data was damaged, so Doorstep used its spare copy. Recent widget taps may be missing. Please look over your checklist.',
      },
      recordsSkipped: {
        title: "Some data couldn't be read",
        description:
          'Doorstep loaded everything that it could. Please look over your checklist. The details are under Settings, About, Error log.',
      },
      commandsDiscarded: {
        title: "Some changes weren't saved",
        description:
          'A widget changed your data before they could be saved. Please make them again.',
      },
    },
  },
  ko: {
    retry: '다시 시도',
    ok: '확인',
    loadErrorTitle: '데이터를 불러오지 못했어요',
    loadErrorDescription: '바뀐 내용은 없어요.\n잠시 뒤에 다시 시도해 주세요.',
    saveErrorTitle: '저장하지 못했어요',
    saveErrorDescription: '방금 바꾼 내용은 화면에만 있어요.',
    refusedTitle: (name) => `추가하지 못했어요: ${name}`,
    notices: {
      recordsRestored: {
        title: '데이터를 복구했어요',
        description:
          '저장된 데이터가 손상되어 예비 사본으로 되살렸어요. 최근에 위젯에서 누른 내용은 빠졌을 수 있으니 체크리스트를 살펴봐 주세요.',
      },
      recordsSkipped: {
        title: '일부 데이터를 읽지 못했어요',
        description:
          '읽을 수 있는 내용은 모두 불러왔어요. 체크리스트를 살펴봐 주세요. 자세한 내용은 설정의 앱 정보에 있는 오류 기록에서 볼 수 있어요.',
      },
      commandsDiscarded: {
        title: '저장하지 못한 내용이 있어요',
        description: '저장하기 전에 위젯에서 데이터가 바뀌었어요. 한 번 더 해 주세요.',
      },
    },
  },
};
