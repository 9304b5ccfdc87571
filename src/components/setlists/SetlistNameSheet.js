import { MAX_SETLIST_NAME_LENGTH } from '../../constants/limits';
import { TextPromptSheet } from '../sheets/TextPromptSheet';

/** Asks for a setlist's name. The props are those of `TextPromptSheet`. */
export function SetlistNameSheet(promptProps) {
  return (
    <TextPromptSheet
      title="New setlist"
      label="Setlist name"
      placeholder="Friday at the Boathouse"
      submitLabel="Create"
      maxLength={MAX_SETLIST_NAME_LENGTH}
      {...promptProps}
    />
  );
}
