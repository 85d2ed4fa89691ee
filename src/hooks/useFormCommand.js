import { useRenderOptions, useSubmitCommand } from './useAppStore';
import { describeRefusal } from '../core/describeRefusal';

/** Returns `submitFormCommand(command)`, which gives the message of a refusal, or null. */
export function useFormCommand() {
  const { language } = useRenderOptions();
  const submitCommand = useSubmitCommand();
  return function submitFormCommand(command) {
    const errorCode = submitCommand(command);
    return errorCode && describeRefusal(errorCode, command, language);
  };
}
