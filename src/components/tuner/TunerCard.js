import { StyleSheet, View } from 'react-native';

import { SIZE, SPACE } from '../../constants/theme';
import { useAdapters } from '../../contexts/AdaptersContext';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useStyles } from '../../contexts/ThemeContext';
import { ActionButton } from '../controls/ActionButton';
import { EmptyListMessage } from '../feedback/EmptyListMessage';
import { StatusPill } from '../feedback/StatusPill';
import { ToolCard } from '../layout/ToolCard';
import { ThemedText } from '../theme/ThemedText';
import { CentsMeter, formatCents } from './CentsMeter';
import { NoteDisplay } from './NoteDisplay';
import { ToneCard } from './ToneCard';
import { useReferenceTone } from './useReferenceTone';
import {
  INTONATION_COLORS,
  useIntonation,
  useMicrophoneStatus,
  useTunerReading,
} from './useTunerReading';

const READOUT_FONT_SIZE = 28;
const COMPACT_SCALE = 0.6;

const STATUS_PILLS = {
  inTune: { label: 'In tune', icon: 'checkmark' },
  flat: { label: 'Flat, tune up', icon: 'arrow-up' },
  sharp: { label: 'Sharp, tune down', icon: 'arrow-down' },
  listening: { label: 'Play a note', icon: 'mic' },
  starting: { label: 'Starting', icon: 'mic-outline' },
  off: { label: 'Not listening', icon: 'mic-off-outline' },
};

function TunerStatus({ microphoneStatus }) {
  const intonation = useIntonation();
  return (
    <StatusPill
      {...STATUS_PILLS[intonation ?? microphoneStatus]}
      color={INTONATION_COLORS[intonation]}
    />
  );
}

function Readout({ unit, format, scale }) {
  const styles = useStyles(createStyles);
  const text = useTunerReading(format);
  const fontSize = READOUT_FONT_SIZE * scale;
  return (
    <View accessible role="img" aria-label={`${text ?? 'No'} ${unit}`} style={styles.readout}>
      <ThemedText
        variant="pageTitle"
        color={text ? 'primaryTextColor' : 'tertiaryTextColor'}
        isTabular
        maxFontSizeMultiplier={1.2}
        style={{ fontSize, lineHeight: 1.2 * fontSize }}
      >
        {text ?? '–'}
      </ThemedText>
      <ThemedText variant="sectionLabel" color="tertiaryTextColor">
        {unit}
      </ThemedText>
    </View>
  );
}

function MicrophoneDeniedMessage() {
  const { microphone } = useAdapters();
  const { runAction } = useFeedback();
  return (
    <EmptyListMessage
      icon="mic-off-outline"
      title="Microphone needed for tuning"
      message="Allow the microphone in your device’s settings. Gigstave only listens: it records nothing."
    >
      <ActionButton
        variant="primary"
        label="Open settings"
        onPress={() => runAction(microphone.openSettings, 'Settings could not be opened.')}
      />
    </EmptyListMessage>
  );
}

/**
 * The meter and the note, or what takes their place. `scale` sizes them, and `isShort` sets them
 * side by side. `isCompact` sets the readouts beside the note.
 */
export function TunerCard({ scale, isShort, isCompact }) {
  const styles = useStyles(createStyles);
  const microphoneStatus = useMicrophoneStatus();
  const tone = useReferenceTone();

  if (tone.isPlaying) return <ToneCard scale={scale} />;
  if (microphoneStatus === 'denied') {
    return (
      <ToolCard>
        <MicrophoneDeniedMessage />
      </ToolCard>
    );
  }
  if (microphoneStatus === 'failed') {
    return (
      <ToolCard>
        <EmptyListMessage
          isError
          icon="mic-off-outline"
          title="The microphone is not available"
          message="A call or another app may be using it. Start listening to try again."
        />
      </ToolCard>
    );
  }

  const meter = <CentsMeter scale={scale} />;
  const status = (
    <View style={styles.centeredRow}>
      <TunerStatus microphoneStatus={microphoneStatus} />
    </View>
  );
  const centsReadout = (
    <Readout scale={scale} unit="cents" format={({ cents }) => formatCents(cents)} />
  );
  const frequencyReadout = (
    <Readout scale={scale} unit="Hz" format={({ frequencyHz }) => frequencyHz.toFixed(1)} />
  );

  if (isCompact) {
    return (
      <ToolCard>
        <View>
          <CentsMeter scale={COMPACT_SCALE} />
          <View style={styles.columns}>
            {centsReadout}
            <View style={styles.noteColumn}>
              <NoteDisplay scale={COMPACT_SCALE} />
            </View>
            {frequencyReadout}
          </View>
          {status}
        </View>
      </ToolCard>
    );
  }

  const note = (
    <View>
      <NoteDisplay scale={scale} hasNeighbors={!isShort} />
      {status}
    </View>
  );
  return (
    <ToolCard>
      {isShort ? (
        <View style={styles.columns}>
          <View style={styles.meterColumn}>{meter}</View>
          <View style={styles.noteColumn}>{note}</View>
        </View>
      ) : (
        <>
          {meter}
          {note}
        </>
      )}
      <View style={styles.centeredRow}>
        {centsReadout}
        <View style={styles.divider} />
        {frequencyReadout}
      </View>
    </ToolCard>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    centeredRow: { flexDirection: 'row', justifyContent: 'center' },
    columns: { flexDirection: 'row', alignItems: 'center' },
    meterColumn: { flex: 3 },
    noteColumn: { flex: 2 },
    readout: { flex: 1, alignItems: 'center' },
    divider: {
      width: SIZE.hairline,
      marginVertical: SPACE.xs,
      backgroundColor: colors.dividerColor,
    },
  });
