import { STATUS_MESSAGES } from '../../locales/statusMessages';
import { WIDGET_MESSAGES } from '../../locales/widgetMessages';
import { formatTimePhrase } from '../../utils/formatTime';
import { joinLabels } from '../../utils/joinLabels';
import { describeCompletionTime } from '../describeCheckTime';
import { ADD_ITEM_URL } from '../links';
import { buildAddButton, buildSymbolIcon, CHECK_MARK_ICON } from './elements';

const PROMPT_GLYPH_NAMES = {
  chooseItem: 'format-list-checks',
  chooseCounter: 'counter',
  openApp: 'open-in-app',
};
const SIZES_WITH_ADD_BUTTON = ['rectangular', 'medium', 'large'];
const SIZES_WITH_RETURN_TIME = ['medium', 'large'];

/** `status` is 'chooseItem', 'chooseCounter' or 'openApp'. */
export function buildPromptContent(status, language) {
  const title = WIDGET_MESSAGES[language][status];
  const icon = buildSymbolIcon(PROMPT_GLYPH_NAMES[status]);
  return { layout: 'message', status, body: { icon, title, accessibilityLabel: title } };
}

function buildEmptyBody({ language }) {
  const title = STATUS_MESSAGES[language].nothingToCheck;
  const icon = buildSymbolIcon('door-open');
  return { icon, title, accessibilityLabel: title, url: ADD_ITEM_URL };
}

function buildAllCheckedBody({ state, checklist, widgetConfig, renderOptions }) {
  const { language } = renderOptions;
  const captionParts = [describeCompletionTime(checklist, renderOptions)];
  if (
    state.cycle.returnAt &&
    state.items.length > 0 &&
    SIZES_WITH_RETURN_TIME.includes(widgetConfig.size)
  ) {
    const returnPhrase = formatTimePhrase(state.cycle.returnAt, renderOptions);
    captionParts.push(WIDGET_MESSAGES[language].backAt(returnPhrase));
  }
  return {
    icon: CHECK_MARK_ICON,
    title: WIDGET_MESSAGES[language].allChecked,
    caption: captionParts.join(' · '),
    accessibilityLabel: joinLabels(STATUS_MESSAGES[language].allChecked, ...captionParts),
  };
}

/** Returns the content of a checklist widget when no item remains. */
export function buildNothingRemainingContent(context) {
  const { checklist, widgetConfig, renderOptions } = context;
  const hasAddButton = SIZES_WITH_ADD_BUTTON.includes(widgetConfig.size);
  return {
    layout: 'message',
    status: checklist.status,
    body:
      checklist.status === 'empty' ? buildEmptyBody(renderOptions) : buildAllCheckedBody(context),
    buttons: hasAddButton ? { add: buildAddButton(renderOptions.language) } : {},
  };
}
