import ChooserOption from './ChooserOption';
import ChooserPrompt from './ChooserPrompt';
import { sortItems } from '../../core/checklist';
import { useRecords } from '../../hooks/useAppStore';
import { useMessages } from '../../hooks/useMessages';
import { WIDGET_CHOOSER_MESSAGES } from '../../locales/widgetChooserMessages';
import Button from '../Button';
import ItemIcon from '../ItemIcon';

export default function ItemOptions({ onSelect }) {
  const messages = useMessages(WIDGET_CHOOSER_MESSAGES);
  const items = sortItems(useRecords('items'));
  return (
    <>
      <ChooserPrompt
        messages={messages.singleItem}
        glyphName="format-list-checks"
        hasOptions={items.length > 0}
      />
      {items.map((item) => (
        <ChooserOption
          key={item.id}
          icon={<ItemIcon item={item} />}
          title={item.name}
          description={item.repeat ? messages.repeatingItem : messages.oneTimeItem}
          onPress={() => onSelect({ itemId: item.id })}
        />
      ))}
      {items.length === 0 && (
        <Button label={messages.chooseLater} onPress={() => onSelect({ itemId: null })} />
      )}
    </>
  );
}
