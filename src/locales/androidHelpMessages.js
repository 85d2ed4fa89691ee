// Each step is [glyphName, text].
export const ANDROID_HELP_MESSAGES = {
  en: {
    widgets: {
      title: 'Add widgets',
      summary: 'With a widget you check things off without opening the app.',
      sections: [
        {
          title: 'On the home screen',
          steps: [
            ['gesture-tap-hold', 'Touch and hold an empty spot, then tap Widgets.'],
            ['drag-variant', 'Find Doorstep, then hold a widget and drag it onto the screen.'],
            ['format-list-checks', 'For Single item or Counter, choose what it shows.'],
          ],
          note: 'Items can return to a widget a few minutes late. Tap “All checked ✓” to refresh it.',
        },
        {
          title: 'On the lock screen',
          steps: [
            ['cog-outline', 'In Settings, search for “Widgets on lock screen” and turn it on.'],
            ['gesture-tap-hold', 'Swipe left on the lock screen, hold a widget and tap Customize.'],
            ['widgets-outline', 'Tap Add widget, then Doorstep, and pick Lock checklist.'],
          ],
          note: 'This needs a recent update of Android 16 or later, and not every phone offers it.',
        },
      ],
    },
    quickSettings: {
      title: 'Quick Settings tile',
      summary: 'Add a one-time item without unlocking. Your checklist stays hidden.',
      sections: [
        {
          title: 'Set it up',
          steps: [
            ['gesture-swipe-down', 'Swipe down twice from the top of the screen.'],
            ['pencil-outline', 'Tap the pencil to edit your tiles.'],
            ['drag-variant', "Drag Doorstep's Add item tile up to the others."],
          ],
        },
        {
          title: 'Add by voice',
          steps: [
            ['gesture-tap', 'Tap the Add item tile.'],
            ['microphone', 'Tap the microphone on the keyboard and say the name.'],
            ['check-bold', 'Tap Save.'],
          ],
          note: 'Doorstep has no assistant command on Android.',
        },
      ],
    },
    appShortcut: {
      title: 'App shortcut',
      summary: 'Add a one-time item straight from the home screen.',
      sections: [
        {
          title: 'Use it',
          steps: [
            ['gesture-tap-hold', 'Touch and hold the Doorstep icon.'],
            ['plus', 'Tap Add item.'],
            ['drag-variant', 'To keep it one tap away, drag Add item onto the home screen.'],
          ],
        },
      ],
    },
    backTap: {
      title: 'Quick Tap',
      summary: 'On a Pixel, tap the back of the phone twice to add an item.',
      sections: [
        {
          title: 'Set it up',
          steps: [
            ['cog-outline', 'In Settings, tap System, Gestures, then Quick Tap.'],
            ['gesture-double-tap', 'Turn it on and choose Open app.'],
            ['plus', 'Tap the gear, choose Doorstep, then its Add item shortcut.'],
          ],
          note: 'Other phones may offer a side button or gesture that opens an app shortcut.',
        },
      ],
    },
  },
  ko: {
    widgets: {
      title: '위젯 추가',
      summary: '위젯이 있으면 앱을 열지 않고도 확인할 수 있어요.',
      sections: [
        {
          title: '홈 화면에',
          steps: [
            ['gesture-tap-hold', '빈 곳을 길게 누르고 위젯을 눌러요.'],
            ['drag-variant', '도어스텝을 찾아 위젯을 길게 눌러 화면에 끌어다 놓아요.'],
            ['format-list-checks', '“항목 하나”와 “카운터” 위젯은 보여 줄 것을 골라요.'],
          ],
          note: '위젯에는 항목이 몇 분 늦게 돌아올 수 있어요. “모두 확인 ✓”을 누르면 새로 고쳐져요.',
        },
        {
          title: '잠금 화면에',
          steps: [
            ['cog-outline', '설정에서 “잠금 화면 위젯”을 검색해 켜요.'],
            ['gesture-tap-hold', '잠금 화면을 왼쪽으로 밀고, 위젯을 길게 눌러 맞춤설정을 눌러요.'],
            ['widgets-outline', '위젯 추가에서 도어스텝의 잠금 화면 체크리스트를 골라요.'],
          ],
          note: '최신 업데이트를 한 Android 16 이상이 필요하고, 지원하지 않는 휴대폰도 있어요.',
        },
      ],
    },
    quickSettings: {
      title: '빠른 설정 타일',
      summary: '잠금을 풀지 않고 한 번만 챙길 항목을 추가해요. 체크리스트는 보이지 않아요.',
      sections: [
        {
          title: '설정 방법',
          steps: [
            ['gesture-swipe-down', '화면 맨 위에서 아래로 두 번 쓸어내려요.'],
            ['pencil-outline', '연필 모양을 눌러 타일을 편집해요.'],
            ['drag-variant', '도어스텝의 항목 추가 타일을 위로 끌어다 놓아요.'],
          ],
        },
        {
          title: '말로 추가하기',
          steps: [
            ['gesture-tap', '항목 추가 타일을 눌러요.'],
            ['microphone', '키보드의 마이크를 누르고 이름을 말해요.'],
            ['check-bold', '저장을 눌러요.'],
          ],
          note: 'Android에서는 음성 비서 명령을 지원하지 않아요.',
        },
      ],
    },
    appShortcut: {
      title: '앱 바로가기',
      summary: '홈 화면에서 한 번만 챙길 항목을 바로 추가해요.',
      sections: [
        {
          title: '사용 방법',
          steps: [
            ['gesture-tap-hold', '도어스텝 아이콘을 길게 눌러요.'],
            ['plus', '항목 추가를 눌러요.'],
            ['drag-variant', '항목 추가를 홈 화면에 끌어다 놓으면 한 번에 열 수 있어요.'],
          ],
        },
      ],
    },
    backTap: {
      title: '빠른 탭',
      summary: 'Pixel에서는 뒷면을 두 번 톡톡 두드려서 항목을 추가해요.',
      sections: [
        {
          title: '설정 방법',
          steps: [
            ['cog-outline', '설정에서 시스템, 동작, 빠른 탭을 차례로 눌러요.'],
            ['gesture-double-tap', '빠른 탭을 켜고 앱 열기를 골라요.'],
            ['plus', '톱니바퀴를 눌러 도어스텝의 항목 추가 바로가기를 골라요.'],
          ],
          note: '다른 휴대폰에서는 측면 버튼이나 제스처로 앱 바로가기를 열 수도 있어요.',
        },
      ],
    },
  },
};
