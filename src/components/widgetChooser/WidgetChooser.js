import { View } from 'react-native';

import CounterOptions from './CounterOptions';
import ItemOptions from './ItemOptions';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useContentPadding } from '../../hooks/useContentPadding';
import { useMessages } from '../../hooks/useMessages';
import { useWidgetSelection } from '../../hooks/useWidgetSelection';
import { WIDGET_CHOOSER_MESSAGES } from '../../locales/widgetChooserMessages';
import { WIDGET_MESSAGES } from '../../locales/widgetMessages';
import Screen from '../layout/Screen';
import ScreenHeader from '../layout/ScreenHeader';
import ScreenScrollView from '../layout/ScreenScrollView';
import RetryBanner from '../RetryBanner';

const CONTENT_BY_KIND = {
  singleItem: { titleKey: 'chooseItem', Options: ItemOptions },
  counter: { titleKey: 'chooseCounter', Options: CounterOptions },
};

/** Selects what the Android widget `widgetId` shows. `widgetKind` is 'singleItem' or 'counter'. */
export default function WidgetChooser({ widgetKind, widgetId, onSaved, onCancel }) {
  const { titleKey, Options } = CONTENT_BY_KIND[widgetKind];
  const title = useMessages(WIDGET_MESSAGES)[titleKey];
  const { saveError } = useMessages(WIDGET_CHOOSER_MESSAGES);
  const { paddingLeft, paddingRight } = useContentPadding();
  const { saveSelection, failedSelection } = useWidgetSelection(widgetId, onSaved);

  useAnnouncement(failedSelection && saveError);

  return (
    <Screen header={<ScreenHeader title={title} onClose={onCancel} />}>
      {failedSelection && (
        <View style={{ paddingLeft, paddingRight }}>
          <RetryBanner title={saveError} onRetry={() => saveSelection(failedSelection)} />
        </View>
      )}
      <ScreenScrollView>
        <Options onSelect={saveSelection} />
      </ScreenScrollView>
    </Screen>
  );
}
