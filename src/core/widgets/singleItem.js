import { STATUS_MESSAGES } from '../../locales/statusMessages';
import { WIDGET_MESSAGES } from '../../locales/widgetMessages';
import { formatTimestamp } from '../../utils/formatTime';
import { joinLabels } from '../../utils/joinLabels';
import { findById } from '../../utils/records';
import { isChecked } from '../checklist';
import { describeCheckTime, describeCompletionTime } from '../describeCheckTime';
import {
  buildCheckElement,
  buildItemIcon,
  CHECK_MARK_ICON,
  CHECKED_WIDGET_COLORS,
} from './elements';
import { buildPromptContent } from './messageContent';

function buildUncheckedContent(item, { widgetConfig, renderOptions }) {
  const messages = WIDGET_MESSAGES[renderOptions.language];
  const lastCheckText = describeCheckTime(item, renderOptions);
  const body = {
    ...buildCheckElement(item, renderOptions.language),
    accessibilityLabel: joinLabels(messages.checkLabel(item.name), lastCheckText),
  };

  if (widgetConfig.size === 'circular') {
    return { layout: 'compact', body: { ...body, caption: item.name } };
  }
  const caption = lastCheckText ?? messages.tapToCheck;
  return { layout: 'itemCard', body: { ...body, title: item.name, caption } };
}

function buildCheckedContent(item, { checklist, widgetConfig, renderOptions }) {
  const { language } = renderOptions;
  const isAllChecked = checklist.status === 'allChecked';
  const allCheckedText = WIDGET_MESSAGES[language].allChecked;
  const checkText = describeCheckTime(item, renderOptions);
  const content = {
    status: isAllChecked ? 'allChecked' : 'checked',
    colors: CHECKED_WIDGET_COLORS,
  };
  const body = {
    icon: buildItemIcon(item),
    statusIcon: CHECK_MARK_ICON,
    accessibilityLabel: joinLabels(
      item.name,
      checkText,
      isAllChecked && STATUS_MESSAGES[language].allChecked,
    ),
  };

  if (widgetConfig.size === 'circular') {
    const title = isAllChecked ? allCheckedText : undefined;
    const caption = formatTimestamp(item.checkedAt, renderOptions);
    return { ...content, layout: 'compact', body: { ...body, title, caption } };
  }
  const overline = isAllChecked
    ? `${allCheckedText} ${describeCompletionTime(checklist, renderOptions)}`
    : undefined;
  return {
    ...content,
    layout: 'itemCard',
    body: { ...body, overline, title: item.name, caption: checkText },
  };
}

export function buildSingleItemContent(context) {
  const item = findById(context.state.items, context.widgetConfig.itemId);
  if (!item) return buildPromptContent('chooseItem', context.renderOptions.language);
  return isChecked(item)
    ? buildCheckedContent(item, context)
    : buildUncheckedContent(item, context);
}
