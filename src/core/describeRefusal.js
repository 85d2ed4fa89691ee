import {
  MAX_COUNTER_COUNT,
  MAX_COUNTER_NAME_LENGTH,
  MAX_ITEM_COUNT,
  MAX_ITEM_NAME_LENGTH,
} from './limits';
import { REFUSAL_MESSAGES } from '../locales/refusalMessages';

/** Returns the user-facing reason why `command` was refused with `errorCode`. */
export function describeRefusal(errorCode, command, language) {
  const limits = {
    nameTooLong: 'counterId' in command ? MAX_COUNTER_NAME_LENGTH : MAX_ITEM_NAME_LENGTH,
    itemLimitReached: MAX_ITEM_COUNT,
    counterLimitReached: MAX_COUNTER_COUNT,
  };
  return REFUSAL_MESSAGES[language][errorCode](limits[errorCode]);
}
