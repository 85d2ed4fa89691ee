import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { ICON_CATALOG } from '../../src/core/icons/catalog';
import { ANDROID_HELP_MESSAGES } from '../../src/locales/androidHelpMessages';
import { IOS_HELP_MESSAGES } from '../../src/locales/iosHelpMessages';
import { GLYPH_CODE_POINTS } from '../../src/theme/glyphs';

function listUnknownNames(glyphNames) {
  return glyphNames.filter((glyphName) => !(glyphName in GLYPH_CODE_POINTS));
}

test('every code point equals that of MaterialCommunityIcons', () => {
  expect(MaterialCommunityIcons.glyphMap).toMatchObject(GLYPH_CODE_POINTS);
});

test('every catalog icon has a glyph', () => {
  expect(listUnknownNames([...ICON_CATALOG.values()].map((icon) => icon.glyphName))).toEqual([]);
});

test('every help step has a glyph', () => {
  const topics = [IOS_HELP_MESSAGES, ANDROID_HELP_MESSAGES]
    .flatMap(Object.values)
    .flatMap(Object.values);
  const steps = topics.flatMap((topic) => topic.sections).flatMap((section) => section.steps);

  expect(listUnknownNames(steps.map(([glyphName]) => glyphName))).toEqual([]);
});
