import { StyleSheet, useWindowDimensions } from 'react-native';

import AppPressable from '../components/AppPressable';
import CheckCircle from '../components/CheckCircle';
import DraftItemIcon from '../components/DraftItemIcon';
import IconOption from '../components/itemForm/IconOption';
import Screen from '../components/layout/Screen';
import ScreenHeader from '../components/layout/ScreenHeader';
import ScreenList from '../components/layout/ScreenList';
import OptionCard from '../components/OptionCard';
import SectionTitle from '../components/SectionTitle';
import { ICONS_BY_CATEGORY } from '../core/icons/catalog';
import { useMessages } from '../hooks/useMessages';
import { ITEM_FORM_MESSAGES } from '../locales/itemFormMessages';

const FIVE_COLUMN_MIN_WIDTH = 360;

const GRID_ENTRIES = Object.entries(ICONS_BY_CATEGORY).flatMap(([category, icons]) => [
  { type: 'category', key: category },
  ...Object.keys(icons).map((iconKey) => ({ type: 'icon', key: iconKey })),
]);

function setCategorySpan(layout, entry, index, columnCount) {
  if (entry.type === 'category') layout.span = columnCount;
}

export default function IconPickerScreen({ navigation, route }) {
  const { returnRouteName, name, manualIconKey: selectedIconKey } = route.params;
  const messages = useMessages(ITEM_FORM_MESSAGES);
  const columnCount = useWindowDimensions().width < FIVE_COLUMN_MIN_WIDTH ? 4 : 5;
  const isAuto = selectedIconKey === null;

  function selectIcon(manualIconKey) {
    navigation.popTo(returnRouteName, { manualIconKey }, { merge: true });
  }

  function renderEntry({ item: { type, key } }) {
    if (type === 'category') return <SectionTitle>{messages.iconCategories[key]}</SectionTitle>;
    return (
      <IconOption
        iconKey={key}
        isSelected={key === selectedIconKey}
        onPress={() => selectIcon(key)}
      />
    );
  }

  const autoOption = (
    <AppPressable
      role="radio"
      aria-checked={isAuto}
      aria-label={messages.autoIcon}
      onPress={() => selectIcon(null)}
      style={styles.autoOption}
    >
      <OptionCard
        icon={<DraftItemIcon name={name} />}
        title={messages.autoIcon}
        description={messages.autoIconDescription}
      >
        <CheckCircle isChecked={isAuto} />
      </OptionCard>
    </AppPressable>
  );

  return (
    <Screen header={<ScreenHeader title={messages.chooseIcon} onBack={navigation.goBack} />}>
      <ScreenList
        data={GRID_ENTRIES}
        numColumns={columnCount}
        renderItem={renderEntry}
        keyExtractor={({ type, key }) => `${type}:${key}`}
        getItemType={({ type }) => type}
        overrideItemLayout={setCategorySpan}
        ListHeaderComponent={autoOption}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  autoOption: { marginTop: 16 },
});
