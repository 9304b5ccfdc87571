import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '../../components/controls/ActionButton';
import { LabeledField } from '../../components/controls/LabeledField';
import { BottomSheet } from '../../components/sheets/BottomSheet';
import { MAX_TITLE_LENGTH } from '../../constants/limits';
import { SPACE } from '../../constants/theme';

function findPageError(pageNumber, min, max) {
  const isValid = Number.isInteger(pageNumber) && pageNumber >= min && pageNumber <= max;
  return isValid ? null : `Pages go from ${min} to ${max}.`;
}

function SongForm({ song, bookPageCount, onSave, onRemove }) {
  const [fields, setFields] = useState({
    title: song.title ?? '',
    composer: song.composer ?? '',
    startPage: String(song.startPage),
    endPage: String(song.endPage),
  });
  const bindField = (name) => ({
    value: fields[name],
    onChangeText: (text) => setFields((current) => ({ ...current, [name]: text })),
    onSubmitEditing: submitSong,
  });
  const title = fields.title.trim();
  const startPage = Number(fields.startPage);
  const endPage = Number(fields.endPage);
  const startError = findPageError(startPage, 1, bookPageCount);
  const endError = findPageError(endPage, startError ? 1 : startPage, bookPageCount);
  const isValid = title !== '' && !startError && !endError;

  function submitSong() {
    if (isValid) onSave({ ...song, title, composer: fields.composer, startPage, endPage });
  }

  const pageFieldProps = { inputMode: 'numeric', selectTextOnFocus: true, style: styles.pageField };
  return (
    <>
      <LabeledField
        label="Title"
        autoFocus={!song.id}
        autoCapitalize="words"
        maxLength={MAX_TITLE_LENGTH}
        {...bindField('title')}
      />
      <LabeledField label="Composer" autoCapitalize="words" {...bindField('composer')} />
      <View style={styles.pages}>
        <LabeledField
          label="First page"
          error={startError}
          {...pageFieldProps}
          {...bindField('startPage')}
        />
        <LabeledField
          label="Last page"
          error={endError}
          {...pageFieldProps}
          {...bindField('endPage')}
        />
      </View>
      <ActionButton
        variant="primary"
        isLarge
        label={song.id ? 'Save song' : 'Add song'}
        disabled={!isValid}
        onPress={submitSong}
      />
      {song.id && <ActionButton variant="danger" label="Leave this song out" onPress={onRemove} />}
    </>
  );
}

/** Edits the title and pages of one song. A new `song` has only `startPage` and `endPage`. */
export function SongSheet({ song, bookPageCount, onSave, onRemove, onClose }) {
  return (
    <BottomSheet title={song.id ? 'Edit song' : 'New song'} onClose={onClose}>
      <SongForm
        song={song}
        bookPageCount={bookPageCount}
        onSave={(editedSong) => {
          onSave(editedSong);
          onClose();
        }}
        onRemove={() => {
          onRemove(song.id);
          onClose();
        }}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  pages: { flexDirection: 'row', gap: SPACE.sm },
  pageField: { flex: 1 },
});
