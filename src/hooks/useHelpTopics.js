import { useAdapters } from './useAdapters';
import { useMessages } from './useMessages';
import { HELP_BY_PLATFORM } from '../components/help/helpTopics';

/** Returns this platform's topics: `{ topicKey, iconName, Illustration, title, summary, sections }`. */
export function useHelpTopics() {
  const { messageTable, topics } = HELP_BY_PLATFORM[useAdapters().platformName];
  const messages = useMessages(messageTable);
  return topics.map((topic) => ({ ...topic, ...messages[topic.topicKey] }));
}
