import { WIDGET_MESSAGES } from '../../locales/widgetMessages';
import { joinLabels } from '../../utils/joinLabels';
import { getNextItemIndex } from '../widgetPaging';
import { buildCheckElement, buildSymbolIcon, GRADIENT_WIDGET_COLORS } from './elements';
import { getDistinctCaption } from './getDistinctCaption';
import { buildNothingRemainingContent } from './messageContent';

function buildSkipButton(item, messages) {
  return {
    icon: buildSymbolIcon('chevron-right', 'headerStart', 'onHeader'),
    accessibilityLabel: messages.skipLabel(item.name),
    command: { type: 'advanceNextIndex' },
  };
}

export function buildNextCheckContent(context) {
  const { remainingItems } = context.checklist;
  if (remainingItems.length === 0) return buildNothingRemainingContent(context);

  const { language } = context.renderOptions;
  const messages = WIDGET_MESSAGES[language];
  const item = remainingItems[getNextItemIndex(remainingItems, context.state.widgetPage)];
  const remainingText = messages.left(remainingItems.length);
  const body = {
    ...buildCheckElement(item, language),
    accessibilityLabel: joinLabels(messages.checkLabel(item.name), remainingText),
  };

  if (context.widgetConfig.size === 'circular') {
    const caption = getDistinctCaption(item, remainingItems) ?? remainingText;
    return { layout: 'compact', body: { ...body, caption } };
  }
  return {
    layout: 'nextCard',
    colors: GRADIENT_WIDGET_COLORS,
    body: { ...body, overline: messages.next(remainingItems.length), title: item.name },
    buttons: remainingItems.length > 1 ? { skip: buildSkipButton(item, messages) } : {},
  };
}
