// Each step is [glyphName, text]. The Siri phrases must match the app's App Shortcuts.
export const IOS_HELP_MESSAGES = {
  en: {
    widgets: {
      title: 'Add widgets',
      summary: 'With a widget you check things off without opening the app.',
      sections: [
        {
          title: 'On the Lock Screen',
          steps: [
            ['gesture-tap-hold', 'Touch and hold the Lock Screen, then tap Customize.'],
            ['view-grid-plus-outline', 'Choose Lock Screen if asked, then tap Add Widgets.'],
            ['widgets-outline', 'Tap Doorstep, pick Lock checklist, then tap Done.'],
            ['face-recognition', 'As you leave, glance at the phone and tap each picture.'],
          ],
          note: 'iPhone accepts widget taps only after Face ID, Touch ID or your passcode.',
        },
        {
          title: 'On the Home Screen',
          steps: [
            ['gesture-tap-hold', 'Touch and hold an empty spot until the apps jiggle.'],
            ['magnify', 'Tap Edit and Add Widget (or +), then search for Doorstep.'],
            ['pencil-outline', 'For Single item or Counter, hold the widget and tap Edit Widget.'],
          ],
          note: 'On the Lock Screen, choose the item or counter by tapping the widget in Customize.',
        },
      ],
    },
    actionButton: {
      title: 'Action button',
      summary: 'On an iPhone with an Action button, hold it to add an item.',
      sections: [
        {
          title: 'Set it up',
          steps: [
            ['cog-outline', 'Open the Settings app and tap Action Button.'],
            ['lightning-bolt-outline', 'Swipe to Shortcut and tap Choose a Shortcut.'],
            ['plus', 'Tap Doorstep, then Add item or Open Add screen.'],
          ],
          note: 'Add item asks for a name and works while locked. Open Add screen opens the full form after you unlock.',
        },
      ],
    },
    backTap: {
      title: 'Back Tap',
      summary: 'Tap the back of your iPhone twice to add an item.',
      sections: [
        {
          title: 'Set it up',
          steps: [
            ['plus', 'Open the Shortcuts app and tap + to make a shortcut.'],
            ['magnify', 'Search for Doorstep, tap Add item or Open Add screen, then tap Done.'],
            ['human', 'In the Settings app, tap Accessibility, Touch, then Back Tap.'],
            ['gesture-double-tap', 'Tap Double Tap and choose your shortcut.'],
          ],
          note: 'Add item only asks for a name. Open Add screen opens the full form after you unlock.',
        },
      ],
    },
    siri: {
      title: 'Siri',
      summary: 'There is nothing to set up, and the phone can stay locked.',
      sections: [
        {
          title: 'Add an item',
          steps: [
            ['microphone', 'Say “Siri, add an item in Doorstep.”'],
            ['umbrella', 'When Siri asks, say the name: “Umbrella.”'],
            ['check-bold', 'Siri confirms once it is saved as a one-time item.'],
          ],
        },
        {
          title: 'Ask about an item',
          steps: [
            ['microphone', 'Say “Siri, did I check Gas in Doorstep?”'],
            ['clock-outline', 'Siri tells you the time, or that it is not checked.'],
          ],
          note: 'No answer while locked? Turn on Allow Siri When Locked in the Settings app.',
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
          title: '잠금 화면에',
          steps: [
            ['gesture-tap-hold', '잠금 화면을 길게 누르고 사용자화를 눌러요.'],
            ['view-grid-plus-outline', '잠금 화면을 고른 다음 위젯 추가를 눌러요.'],
            ['widgets-outline', '도어스텝에서 잠금 화면 체크리스트를 고르고 완료를 눌러요.'],
            ['face-recognition', '나갈 때 화면을 한 번 보고 그림을 하나씩 눌러요.'],
          ],
          note: 'iPhone은 Face ID, Touch ID 또는 암호로 인증한 뒤에만 위젯을 누를 수 있어요.',
        },
        {
          title: '홈 화면에',
          steps: [
            ['gesture-tap-hold', '앱이 흔들릴 때까지 빈 곳을 길게 눌러요.'],
            ['magnify', '편집에서 위젯 추가(또는 +)를 누르고 도어스텝을 검색해요.'],
            ['pencil-outline', '“항목 하나”와 “카운터” 위젯은 길게 눌러 위젯 편집에서 골라요.'],
          ],
          note: '잠금 화면에서는 사용자화 중에 위젯을 누르면 항목이나 카운터를 고를 수 있어요.',
        },
      ],
    },
    actionButton: {
      title: '동작 버튼',
      summary: '동작 버튼이 있는 iPhone이라면 길게 눌러서 항목을 추가해요.',
      sections: [
        {
          title: '설정 방법',
          steps: [
            ['cog-outline', '설정 앱을 열고 동작 버튼을 눌러요.'],
            ['lightning-bolt-outline', '단축어까지 넘긴 다음 단축어 선택을 눌러요.'],
            ['plus', '도어스텝에서 항목 추가나 추가 화면 열기를 골라요.'],
          ],
          note: '항목 추가는 이름만 묻고, 잠겨 있어도 돼요. 추가 화면 열기는 잠금을 풀면 입력 화면을 열어요.',
        },
      ],
    },
    backTap: {
      title: '뒷면 탭',
      summary: 'iPhone 뒷면을 두 번 톡톡 두드려서 항목을 추가해요.',
      sections: [
        {
          title: '설정 방법',
          steps: [
            ['plus', '단축어 앱을 열고 +를 눌러 새 단축어를 만들어요.'],
            ['magnify', '도어스텝을 검색해 항목 추가나 추가 화면 열기를 넣고 완료를 눌러요.'],
            ['human', '설정 앱에서 손쉬운 사용, 터치, 뒷면 탭을 차례로 눌러요.'],
            ['gesture-double-tap', '이중 탭을 누르고 방금 만든 단축어를 골라요.'],
          ],
          note: '항목 추가는 이름만 물어요. 추가 화면 열기는 잠금을 풀면 입력 화면을 열어요.',
        },
      ],
    },
    siri: {
      title: 'Siri',
      summary: '따로 설정할 것 없이, 잠긴 상태에서도 쓸 수 있어요.',
      sections: [
        {
          title: '항목 추가하기',
          steps: [
            ['microphone', '“Siri야, 도어스텝에 항목 추가”라고 말해요.'],
            ['umbrella', 'Siri가 물으면 “우산”처럼 이름을 말해요.'],
            ['check-bold', '한 번만 챙길 항목으로 저장되면 Siri가 알려 줘요.'],
          ],
        },
        {
          title: '확인했는지 물어보기',
          steps: [
            ['microphone', '“Siri야, 도어스텝에서 가스 확인했어?”라고 말해요.'],
            ['clock-outline', '확인한 시간이나 아직 확인 전이라는 것을 알려 줘요.'],
          ],
          note: '잠겨 있을 때 대답이 없으면 설정 앱에서 잠겨 있는 동안 Siri 허용을 켜 주세요.',
        },
      ],
    },
  },
};
