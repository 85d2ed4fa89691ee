import { buildAddButton, buildCheckElement } from './elements';
import { buildNothingRemainingContent } from './messageContent';
import { STATUS_MESSAGES } from '../../locales/statusMessages';
import { WIDGET_MESSAGES } from '../../locales/widgetMessages';

const CAPACITY_BY_SIZE = { medium: 4, large: 8 };

export function buildHomeChecklistContent(context) {
  const { remainingItems } = context.checklist;
  if (remainingItems.length === 0) return buildNothingRemainingContent(context);

  const { language } = context.renderOptions;
  const visibleItems = remainingItems.slice(0, CAPACITY_BY_SIZE[context.widgetConfig.size]);
  const hiddenCount = remainingItems.length - visibleItems.length;
  const title = STATUS_MESSAGES[language].leftToCheck(remainingItems.length);
  return {
    layout: 'iconGrid',
    body: {
      title,
      badge: hiddenCount > 0 ? WIDGET_MESSAGES[language].more(hiddenCount) : undefined,
      accessibilityLabel: title,
    },
    items: visibleItems.map((item) => ({
      ...buildCheckElement(item, language),
      caption: item.name,
    })),
    buttons: { add: buildAddButton(language) },
  };
}
