import IconTile from '../IconTile';
import SectionTitle from '../SectionTitle';
import StatusMessage from '../StatusMessage';

/** The question above the options, or the empty state when there is no option. */
export default function ChooserPrompt({ messages, glyphName, hasOptions }) {
  if (hasOptions) return <SectionTitle>{messages.prompt}</SectionTitle>;
  return (
    <StatusMessage
      illustration={<IconTile glyphName={glyphName} tintName="blue" size={92} />}
      title={messages.emptyTitle}
      description={messages.emptyDescription}
    />
  );
}
