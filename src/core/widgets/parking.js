import { STATUS_MESSAGES } from '../../locales/statusMessages';
import { formatTimestamp } from '../../utils/formatTime';
import { joinLabels } from '../../utils/joinLabels';
import { describeFloor, formatFloor } from '../parking';
import { buildSymbolIcon } from './elements';

function buildStepButton(direction, glyphName, accessibilityLabel) {
  const command = { type: 'stepParkingFloor', direction };
  return { icon: buildSymbolIcon(glyphName), accessibilityLabel, command };
}

export function buildParkingContent({ state, renderOptions }) {
  const { language } = renderOptions;
  const messages = STATUS_MESSAGES[language];
  const { floor, updatedAt } = state.parking;
  const timeText = updatedAt && formatTimestamp(updatedAt, renderOptions);
  return {
    layout: 'stepper',
    body: {
      overline: messages.parking,
      value: formatFloor(floor),
      caption: timeText ?? messages.noFloor,
      accessibilityLabel: joinLabels(messages.parking, describeFloor(floor, language), timeText),
    },
    buttons: {
      up: buildStepButton(1, 'chevron-up', messages.floorUp),
      down: buildStepButton(-1, 'chevron-down', messages.floorDown),
    },
  };
}
