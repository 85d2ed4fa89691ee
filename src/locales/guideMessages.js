export const GUIDE_MESSAGES = {
  en: {
    skip: 'Skip',
    next: 'Next',
    start: 'Start',
    pageLabel: (page, pageCount) => `Page ${page} of ${pageCount}`,
    pages: {
      items: {
        title: 'Leave without wondering',
        description: 'Add what you check before you go. Type a name and it gets its own picture.',
      },
      repeat: {
        title: 'Every time, or just once',
        description:
          'When everything is checked, one-time items go away. Repeating items come back after the delay you choose in Settings.',
      },
      iosWidgets: {
        title: 'Check from the Lock Screen',
        description:
          'Hold the Lock Screen, tap Customize and add Doorstep. After a glance for Face ID, tap a picture.',
      },
      androidWidgets: {
        title: 'Check from a widget',
        description:
          'Hold the home screen, tap Widgets and add Doorstep. Some phones can show it on the lock screen too.',
      },
      siri: {
        title: 'Add things on the go',
        description:
          'Ask Siri, even while locked, or set up the Action button or Back Tap. Help in Settings shows you how.',
      },
      quickSettings: {
        title: 'Add things on the go',
        description:
          'Type or dictate from the Quick Settings tile, even while locked. An app shortcut or Quick Tap works too. Help in Settings shows you how.',
      },
    },
  },
  ko: {
    skip: '건너뛰기',
    next: '다음',
    start: '시작하기',
    pageLabel: (page, pageCount) => `${pageCount}페이지 중 ${page}페이지`,
    pages: {
      items: {
        title: '걱정 없이 집을 나서요',
        description: '나가기 전에 확인할 것을 추가해 보세요. 이름만 적으면 어울리는 그림이 붙어요.',
      },
      repeat: {
        title: '매번, 또는 한 번만',
        description:
          '모두 확인하면 한 번만 챙길 항목은 사라져요. 반복 항목은 설정에서 고른 시간이 지나면 돌아와요.',
      },
      iosWidgets: {
        title: '잠금 화면에서 바로 확인',
        description:
          '잠금 화면을 길게 누르고 사용자화에서 도어스텝을 추가해요. Face ID가 얼굴을 알아보면 그림을 눌러요.',
      },
      androidWidgets: {
        title: '위젯에서 바로 확인',
        description:
          '홈 화면을 길게 누르고 위젯에서 도어스텝을 추가해요. 일부 휴대폰은 잠금 화면에도 놓을 수 있어요.',
      },
      siri: {
        title: '생각날 때 바로 추가',
        description:
          '잠겨 있어도 Siri에게 말하면 돼요. 동작 버튼이나 뒷면 탭을 쓰는 방법은 설정의 도움말에 있어요.',
      },
      quickSettings: {
        title: '생각날 때 바로 추가',
        description:
          '잠겨 있어도 빠른 설정 타일에서 적거나 말하면 돼요. 앱 바로가기와 빠른 탭은 설정의 도움말에 있어요.',
      },
    },
  },
};
