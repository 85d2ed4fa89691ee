import ItemForm from '../components/itemForm/ItemForm';
import { useAdapters } from '../hooks/useAdapters';
import { useFormCommand } from '../hooks/useFormCommand';
import { useMessages } from '../hooks/useMessages';
import { STATUS_MESSAGES } from '../locales/statusMessages';

export default function AddItemScreen({ route }) {
  const { createId } = useAdapters();
  const messages = useMessages(STATUS_MESSAGES);
  const submitFormCommand = useFormCommand();

  // app://add has no parameters, so an item added through it starts as one-time.
  const repeat = route.params?.repeat ?? false;

  return (
    <ItemForm
      title={messages.addItem}
      initialValues={{ name: '', repeat, manualIconKey: null }}
      onSave={(values) => submitFormCommand({ type: 'addItem', itemId: createId(), ...values })}
    />
  );
}
