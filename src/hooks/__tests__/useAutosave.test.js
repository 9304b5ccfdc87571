import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { createRef, useState } from 'react';
import { TextInput } from 'react-native';

import { FeedbackContext } from '../../contexts/FeedbackContext';
import { useAutosave } from '../useAutosave';

const Stack = createNativeStackNavigator();

function Editor({ save }) {
  const [text, setText] = useState('');
  useAutosave(text, save);
  return <TextInput aria-label="Text" value={text} onChangeText={setText} />;
}

/** Opens an editor over another screen, types 'first' and starts to leave. */
async function editAndLeave(save, { confirmsDiscard = false } = {}) {
  const navigationRef = createRef();
  render(
    <FeedbackContext value={{ requestConfirmation: async () => confirmsDiscard }}>
      <NavigationContainer ref={navigationRef}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Home">{() => null}</Stack.Screen>
          <Stack.Screen name="Editor">{() => <Editor save={save} />}</Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
    </FeedbackContext>,
  );
  await act(async () => navigationRef.current.navigate('Editor'));
  fireEvent.changeText(screen.getByLabelText('Text'), 'first');
  await act(async () => navigationRef.current.goBack());
}

test('saves an edit that is made while leaving waits for a save', async () => {
  let finishSave;
  const save = jest.fn().mockReturnValueOnce(new Promise((resolve) => (finishSave = resolve)));
  await editAndLeave(save);

  fireEvent.changeText(screen.getByLabelText('Text'), 'second');
  await act(async () => finishSave());

  await waitFor(() => expect(save).toHaveBeenLastCalledWith('second'));
});

test('keeps the work on screen when the disk is full', async () => {
  await editAndLeave(jest.fn().mockRejectedValue(new Error('database or disk is full')));
  expect(screen.getByDisplayValue('first')).toBeOnTheScreen();
});

test('does not save work that the user has discarded', async () => {
  const save = jest.fn().mockRejectedValue(new Error('database or disk is full'));
  await editAndLeave(save, { confirmsDiscard: true });
  await waitFor(() => expect(screen.queryByLabelText('Text')).toBeNull());
  expect(save).toHaveBeenCalledTimes(1);
});
