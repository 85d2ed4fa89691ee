import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { replaceDeviceState, runExtensionCommand } from './extensionStandIn';
import { createLargeState, createSampleState } from './sampleData';
import AppText from '../src/components/AppText';
import Chip from '../src/components/Chip';
import NameField from '../src/components/NameField';
import SectionTitle from '../src/components/SectionTitle';
import WidgetGallery from '../src/components/widgetPreviews/WidgetGallery';
import { MAX_ITEM_NAME_LENGTH } from '../src/core/limits';
import { createQuickAddCommand } from '../src/core/quickAdd';
import { describeAddResult } from '../src/core/voice';
import { buildWidgetModel } from '../src/core/widgets/widgetModel';
import { useAppStore, useRenderOptions } from '../src/hooks/useAppStore';
import { usePalette } from '../src/hooks/usePalette';
import { readRenderOptions } from '../src/store/readRenderOptions';
import { formatClockTime, formatDate } from '../src/utils/formatTime';

const CLOCK_STEP_MINUTES = { '+5 min': 5, '+1 hour': 60, '+6 hours': 360, '+1 day': 1440 };
const FAULT_LABELS = { shouldFailReads: 'Fail reads', shouldFailWrites: 'Fail writes' };
const STATE_FACTORIES = {
  'Load sample data': createSampleState,
  'Load 50 items': createLargeState,
};

/** Stands for the rest of the phone: its widgets, voice assistant, clock and storage. */
export default function DevicePanel({ device }) {
  const palette = usePalette();
  const faults = useStore(device.faults);
  const state = useAppStore((store) => store.committedState);
  const renderOptions = { ...useRenderOptions(), now: device.adapters.clock.getNow() };
  const [spokenName, setSpokenName] = useState('');
  const [reply, setReply] = useState('');
  const showError = (error) => setReply(error.message);

  function addByVoice() {
    const command = createQuickAddCommand(device.adapters.createId(), spokenName);
    runExtensionCommand(device, command).then((errorCode) => {
      setReply(describeAddResult(errorCode, command, renderOptions.language));
      if (!errorCode) setSpokenName('');
    }, showError);
  }

  function buildModel(kind, size) {
    const selection = { itemId: state.items[0]?.id, counterId: state.counters[0]?.id };
    return buildWidgetModel(state, { kind, size, ...selection }, renderOptions);
  }

  return (
    <ScrollView
      role="complementary"
      aria-label="Device panel"
      style={{ backgroundColor: palette.tonalFill }}
      contentContainerStyle={styles.panel}
    >
      <SectionTitle>
        Device: {formatDate(renderOptions.now, 'longDatePattern', renderOptions)},{' '}
        {formatClockTime(renderOptions.now, renderOptions)}
      </SectionTitle>
      <View style={styles.controls}>
        {Object.entries(CLOCK_STEP_MINUTES).map(([label, minutes]) => (
          <Chip key={label} label={label} onPress={() => device.advanceClock(minutes * 60000)} />
        ))}
        {Object.entries(FAULT_LABELS).map(([key, label]) => (
          <Chip
            key={key}
            role="switch"
            aria-checked={faults[key]}
            isSelected={faults[key]}
            label={label}
            onPress={() => device.faults.setState({ [key]: !faults[key] })}
          />
        ))}
        {Object.entries(STATE_FACTORIES).map(([label, createState]) => (
          <Chip
            key={label}
            label={label}
            onPress={() =>
              replaceDeviceState(device, createState(readRenderOptions(device.adapters))).catch(
                showError,
              )
            }
          />
        ))}
        <Chip label="Fresh install" onPress={device.eraseDevice} />
      </View>

      <SectionTitle>Voice: “Add item”</SectionTitle>
      <NameField
        aria-label="Spoken name"
        placeholder="Type what you would say, then press Enter"
        value={spokenName}
        lengthLimit={MAX_ITEM_NAME_LENGTH}
        onChangeText={setSpokenName}
        onSubmitEditing={addByVoice}
      />
      <AppText role="status">{reply}</AppText>

      <SectionTitle>Widgets (Single and Counter show the first item and counter)</SectionTitle>
      {state && (
        <WidgetGallery
          buildModel={buildModel}
          onCommand={(command) => runExtensionCommand(device, command).catch(showError)}
          onOpenUrl={device.openUrl}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: 24, paddingBottom: 24 },
  controls: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
