import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  AccessibilityInfo,
  Animated,
  DeviceEventEmitter,
  Platform,
  ScrollView,
  StyleSheet,
  TextInput,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  advanceTime,
  getRow,
  pressButton,
  pressByRole,
  renderApp,
  renderChecklist,
  typeName,
} from './support';

const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const SCREEN_HEIGHT = 844;

function listHostAncestors(element) {
  if (!element.parent) return [];
  const ancestors = listHostAncestors(element.parent);
  return typeof element.parent.type === 'string' ? [element.parent, ...ancestors] : ancestors;
}

/** Jest has no layout, so the distance to a screen edge is the padding of all ancestors. */
function sumAncestorPadding(element, paddingName) {
  return listHostAncestors(element)
    .map(
      ({ props }) =>
        StyleSheet.flatten([props.style, props.contentContainerStyle])[paddingName] ?? 0,
    )
    .reduce((sum, padding) => sum + padding);
}

function isInsideScrollView(element) {
  return listHostAncestors(element).some(({ type }) => type === 'RCTScrollView');
}

async function reportLayout(element, layout) {
  await act(async () => element.props.onLayout({ persist: jest.fn(), nativeEvent: { layout } }));
}

function findMeasuredAncestor(element) {
  return listHostAncestors(element).find(({ props }) => props.onLayout);
}

beforeEach(() => {
  useSafeAreaInsets.mockReturnValue(INSETS);
});

describe('safe areas', () => {
  test('the header starts below the status bar', async () => {
    await renderChecklist(['Door']);

    expect(sumAncestorPadding(screen.getByText('Doorstep'), 'paddingTop')).toBe(47 + 12);
  });

  test('the floating button is above the home indicator', async () => {
    await renderChecklist(['Door']);

    expect(sumAncestorPadding(screen.getByLabelText('Add item'), 'paddingBottom')).toBe(34 + 16);
  });

  test('the last row can scroll above the 60 pt floating button', async () => {
    await renderChecklist(['Door']);

    expect(sumAncestorPadding(getRow('Door'), 'paddingBottom')).toBeGreaterThan(34 + 16 + 60);
  });

  test("the guide's button is above the home indicator", async () => {
    await renderApp();

    expect(sumAncestorPadding(screen.getByRole('button', { name: 'Next' }), 'paddingBottom')).toBe(
      34 + 16,
    );
  });
});

describe('keyboard', () => {
  test('Save moves to 12 pt above a 336 pt keyboard', async () => {
    await renderChecklist([], { initialUrl: 'app://add' });
    const saveButton = screen.getByRole('button', { name: 'Save' });
    await reportLayout(findMeasuredAncestor(saveButton), { y: 0, height: SCREEN_HEIGHT });

    await act(async () => {
      const eventName = Platform.select({ ios: 'keyboardWillShow', android: 'keyboardDidShow' });
      DeviceEventEmitter.emit(eventName, {
        endCoordinates: { screenY: SCREEN_HEIGHT - 336, height: 336 },
      });
    });

    expect(sumAncestorPadding(saveButton, 'paddingBottom')).toBe(336 + 12);
  });

  test('the focused field scrolls into a viewport that the keyboard has shrunk', async () => {
    await renderChecklist([], { initialUrl: 'app://add' });
    TextInput.prototype.isFocused.mockReturnValue(true);
    const field = findMeasuredAncestor(screen.getByLabelText('Name'));
    await reportLayout(field, { y: 170, height: 80 });

    await reportLayout(findMeasuredAncestor(field), { height: 140 });

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 118, animated: false });
  });
});

describe('large text', () => {
  test('a 30-character name wraps instead of being cut off', async () => {
    await renderChecklist(['Upstairs bathroom window latch']);

    expect(screen.getByText('Upstairs bathroom window latch')).not.toHaveProp('numberOfLines');
  });

  test('the check time follows the system font size', async () => {
    await renderChecklist(['Door']);

    await pressByRole('checkbox', 'Door');

    expect(screen.getByText('checked 8:12 AM')).toHaveProp('allowFontScaling', true);
  });

  test.each([
    ['Next', 'Leave without wondering', null],
    ['Save', 'Repeat', 'app://add'],
  ])('%s stays on screen while "%s" scrolls', async (buttonLabel, contentText, initialUrl) => {
    await renderApp({ initialUrl });

    expect(
      [buttonLabel, contentText].map((text) => isInsideScrollView(screen.getByText(text))),
    ).toEqual([false, true]);
  });
});

describe('motion', () => {
  test('a check animates on the native driver', async () => {
    await renderChecklist(['Door', 'Gas']);
    const timingSpy = jest.spyOn(Animated, 'timing').mockClear();

    await pressByRole('checkbox', 'Gas');

    expect(new Set(timingSpy.mock.calls.map(([, config]) => config.useNativeDriver))).toEqual(
      new Set([true]),
    );
  });

  test('with Reduce Motion a check starts no animation', async () => {
    AccessibilityInfo.isReduceMotionEnabled.mockResolvedValueOnce(true);
    await renderChecklist(['Door', 'Gas']);
    const timingSpy = jest.spyOn(Animated, 'timing').mockClear();

    await pressByRole('checkbox', 'Gas');

    expect(timingSpy).not.toHaveBeenCalled();
  });
});

describe('feedback', () => {
  test.each([
    ['a check', ['Gas', 'Door'], 'playTap'],
    ['the completion', ['Gas'], 'playSuccess'],
  ])('%s plays its haptic', async (_, itemNames, hapticName) => {
    const { haptics } = await renderChecklist(itemNames);

    await pressByRole('checkbox', 'Gas');

    expect(haptics[hapticName]).toHaveBeenCalledTimes(1);
  });

  test('a check is announced with the remaining count', async () => {
    await renderChecklist(['Door', 'Gas', 'Light']);

    await pressByRole('checkbox', 'Gas');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Gas checked, 2 left',
    );
  });

  test('a form error is announced', async () => {
    await renderChecklist([], { initialUrl: 'app://add' });

    await pressButton('Save');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Enter a name');
  });
});

test.each(['requestClose', 'accessibilityEscape'])(
  'the %s event closes only the dialog',
  async (eventName) => {
    await renderChecklist([], { initialUrl: 'app://add' });
    typeName('Parcel');
    await pressButton('Close');

    fireEvent(screen.getByText('Discard changes?'), eventName);
    await advanceTime();

    expect(screen.getByRole('heading')).toHaveTextContent('Add item');
  },
);
