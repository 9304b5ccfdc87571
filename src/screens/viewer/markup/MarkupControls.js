import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActionButton } from '../../../components/controls/ActionButton';
import { Icon } from '../../../components/theme/Icon';
import { ThemedText } from '../../../components/theme/ThemedText';
import { RADIUS, SIZE, SPACE } from '../../../constants/theme';
import { useStyles } from '../../../contexts/ThemeContext';
import { useBackButton } from '../../../hooks/useBackButton';
import { isStorageFullError } from '../../../services/files/storageErrors';
import { useIsNarrowWindow } from '../useViewerFrame';
import { CueSheet } from './CueSheet';
import { InsertionNotesEditor } from './InsertionNotesEditor';
import { CompactToolbar, WideToolbar } from './MarkupToolbar';

const WIDE_TOOLBAR_WIDTH = 700;
const COMPACT_TOOLBAR_WIDTH = 420;
// Seven buttons and the card's padding need this width. A narrower card loses its margins.
const PADDED_TOOLBAR_MIN_WIDTH = 328;

function Notice({ role, icon, iconColor, title, detail, actionLabel, onAction }) {
  const styles = useStyles(createStyles);
  const isNarrow = useIsNarrowWindow();
  return (
    <View role={role} style={styles.notice}>
      {!isNarrow && <Icon name={icon} color={iconColor} />}
      <View style={styles.noticeText}>
        <ThemedText variant="label">{title}</ThemedText>
        <ThemedText variant="detail" color="secondaryTextColor">
          {detail}
        </ThemedText>
      </View>
      <ActionButton label={actionLabel} onPress={onAction} focusable={false} />
    </View>
  );
}

function SaveFailureNotice({ markup }) {
  return (
    <Notice
      role="alert"
      icon="alert-circle-outline"
      iconColor="errorColor"
      title="Your latest markings are not saved"
      detail={
        isStorageFullError(markup.saveError)
          ? 'Free some space, then try again.'
          : 'They stay here until you close the app.'
      }
      actionLabel="Try again"
      onAction={markup.retrySave}
    />
  );
}

function InsertionPrompt({ markup }) {
  const kind = markup.pendingInsertionKind;
  return (
    <Notice
      role="status"
      icon={`insert-${kind}`}
      iconColor="accentColor"
      title={`Tap where the ${kind} goes`}
      detail="Or drag to put it anywhere."
      actionLabel="Cancel"
      onAction={markup.endTask}
    />
  );
}

/** The toolbar and sheets of annotate mode, over the page area. */
export function MarkupControls({ markup, ...toolbarProps }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const availableWidth = useWindowDimensions().width - insets.left - insets.right - 2 * SPACE.sm;
  const isWide = availableWidth >= WIDE_TOOLBAR_WIDTH;
  const Toolbar = isWide ? WideToolbar : CompactToolbar;
  const cardStyle = [
    styles.card,
    { width: Math.min(availableWidth, isWide ? WIDE_TOOLBAR_WIDTH : COMPACT_TOOLBAR_WIDTH) },
    availableWidth < PADDED_TOOLBAR_MIN_WIDTH && styles.fullWidthCard,
  ];

  useBackButton(markup.endTask, Boolean(markup.pendingInsertionKind));

  if (!markup.isActive) return null;
  return (
    <View style={[styles.area, { paddingBottom: Math.max(insets.bottom, SPACE.sm) }]}>
      {markup.saveError && (
        <View style={cardStyle}>
          <SaveFailureNotice markup={markup} />
        </View>
      )}
      <View role="toolbar" aria-label="Annotate" style={cardStyle}>
        {markup.pendingInsertionKind ? (
          <InsertionPrompt markup={markup} />
        ) : (
          <Toolbar markup={markup} {...toolbarProps} />
        )}
      </View>
      {markup.isWritingNotes && <InsertionNotesEditor markup={markup} />}
      {markup.cueDraft && <CueSheet markup={markup} />}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    area: {
      position: 'absolute',
      inset: 0,
      alignItems: 'center',
      justifyContent: 'flex-end',
      gap: SPACE.sm,
      pointerEvents: 'box-none',
    },
    card: {
      gap: SPACE.xs + 2,
      backgroundColor: colors.cardBackground,
      borderColor: colors.dividerColor,
      borderRadius: RADIUS.sheet,
      borderWidth: SIZE.hairline,
      boxShadow: `0 6px 16px -4px ${colors.backdropColor}`,
      padding: SPACE.sm,
    },
    fullWidthCard: { width: '100%', paddingHorizontal: SPACE.xs },
    notice: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE.sm + SPACE.xs,
      paddingLeft: SPACE.sm,
    },
    noticeText: { flex: 1 },
  });
