import { STATUS_MESSAGES } from '../../locales/statusMessages';
import { WIDGET_MESSAGES } from '../../locales/widgetMessages';
import { getLockPage } from '../widgetPaging';
import { buildAddButton, buildCheckElement, buildSymbolIcon } from './elements';
import { getDistinctCaption } from './getDistinctCaption';
import { buildNothingRemainingContent } from './messageContent';

function buildPageButton({ pageIndex, pageCount }, language) {
  return {
    icon: buildSymbolIcon('chevron-right'),
    accessibilityLabel: WIDGET_MESSAGES[language].nextPageLabel(pageIndex + 1, pageCount),
    command: { type: 'advanceLockPage' },
  };
}

export function buildLockChecklistContent(context) {
  const { remainingItems } = context.checklist;
  if (remainingItems.length === 0) return buildNothingRemainingContent(context);

  const { language } = context.renderOptions;
  const page = getLockPage(remainingItems, context.state.widgetPage);
  return {
    layout: 'iconRow',
    body: { accessibilityLabel: STATUS_MESSAGES[language].leftToCheck(remainingItems.length) },
    items: page.pageItems.map((item) => ({
      ...buildCheckElement(item, language),
      caption: getDistinctCaption(item, remainingItems),
    })),
    buttons: {
      page: page.pageCount > 1 ? buildPageButton(page, language) : undefined,
      add: buildAddButton(language),
    },
  };
}
