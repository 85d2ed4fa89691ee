import { useNavigation } from '@react-navigation/native';
import { useDeferredValue } from 'react';

import SummaryCard from './SummaryCard';
import { useRecords } from '../../hooks/useAppStore';
import { useMessages } from '../../hooks/useMessages';
import { COMMON_MESSAGES } from '../../locales/commonMessages';
import AppHeader from '../layout/AppHeader';
import HeaderButton from '../layout/HeaderButton';

const HEADER_LINKS = [
  { routeName: 'History', iconName: 'history' },
  { routeName: 'Counters', iconName: 'car-outline' },
  { routeName: 'Settings', iconName: 'cog-outline' },
];

/** Updates at a lower priority, so that the tapped row is drawn first. */
function DeferredSummary() {
  const items = useDeferredValue(useRecords('items'));
  const cycle = useDeferredValue(useRecords('cycle'));
  return <SummaryCard items={items} cycle={cycle} />;
}

export default function ChecklistHeader() {
  const navigation = useNavigation();
  const { screenTitles } = useMessages(COMMON_MESSAGES);
  const buttons = HEADER_LINKS.map(({ routeName, iconName }) => (
    <HeaderButton
      key={routeName}
      iconName={iconName}
      label={screenTitles[routeName]}
      onPress={() => navigation.navigate(routeName)}
    />
  ));
  return (
    <AppHeader buttons={buttons}>
      <DeferredSummary />
    </AppHeader>
  );
}
