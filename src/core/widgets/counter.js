import { buildPromptContent } from './messageContent';
import { WIDGET_MESSAGES } from '../../locales/widgetMessages';
import { formatCount } from '../../utils/formatCount';
import { formatTimestamp } from '../../utils/formatTime';
import { findById } from '../../utils/records';

export function buildCounterContent({ state, widgetConfig, renderOptions }) {
  const { language } = renderOptions;
  const counter = findById(state.counters, widgetConfig.counterId);
  if (!counter) return buildPromptContent('chooseCounter', language);

  const value = formatCount(counter.value);
  const body = {
    value,
    accessibilityLabel: WIDGET_MESSAGES[language].incrementLabel(counter.name, value),
    command: { type: 'incrementCounter', counterId: counter.id },
  };

  if (widgetConfig.size === 'circular') {
    return { layout: 'compact', body: { ...body, caption: counter.name } };
  }
  const caption = formatTimestamp(counter.updatedAt, renderOptions);
  return { layout: 'counterCard', body: { ...body, title: counter.name, caption, badge: '+1' } };
}
