import { useState } from 'react';

import ChooserOption from './ChooserOption';
import ChooserPrompt from './ChooserPrompt';
import { useRecords } from '../../hooks/useAppStore';
import { useMessages } from '../../hooks/useMessages';
import { COUNTER_MESSAGES } from '../../locales/counterMessages';
import { WIDGET_CHOOSER_MESSAGES } from '../../locales/widgetChooserMessages';
import { formatCount } from '../../utils/formatCount';
import Button from '../Button';
import CounterDialog from '../counters/CounterDialog';
import IconTile from '../IconTile';

export default function CounterOptions({ onSelect }) {
  const messages = useMessages(WIDGET_CHOOSER_MESSAGES);
  const { addCounter } = useMessages(COUNTER_MESSAGES);
  const counters = useRecords('counters');
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <ChooserPrompt
        messages={messages.counter}
        glyphName="counter"
        hasOptions={counters.length > 0}
      />
      {counters.map((counter) => (
        <ChooserOption
          key={counter.id}
          icon={<IconTile glyphName="counter" tintName="blue" />}
          title={counter.name}
          description={formatCount(counter.value)}
          onPress={() => onSelect({ counterId: counter.id })}
        />
      ))}
      <Button
        variant={counters.length > 0 ? 'tonal' : 'primary'}
        iconName="plus"
        label={addCounter}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && <CounterDialog onDismiss={() => setIsDialogOpen(false)} />}
    </>
  );
}
