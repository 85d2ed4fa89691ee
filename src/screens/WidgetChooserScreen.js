import WidgetChooser from '../components/widgetChooser/WidgetChooser';

/** Opened by the link of a placed widget, whose tap cannot start the configuration activity. */
export default function WidgetChooserScreen({ navigation, route }) {
  const { widgetKind, widgetId } = route.params;
  return (
    <WidgetChooser
      key={widgetId}
      widgetKind={widgetKind}
      widgetId={widgetId}
      onSaved={navigation.goBack}
      onCancel={navigation.goBack}
    />
  );
}
