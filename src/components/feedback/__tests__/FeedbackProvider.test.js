import { act, renderHook, screen } from '@testing-library/react-native';

import { APPEARANCES, createColors } from '../../../constants/theme';
import { useFeedback, useStageFeedback } from '../../../contexts/FeedbackContext';
import { SettingsProvider } from '../../../contexts/SettingsContext';
import { parseSettings } from '../../../lib/settings';
import { FeedbackProvider } from '../FeedbackProvider';

const NIGHT_COLORS = createColors('black', 'blue');
const CONFIRMATION = { title: 'Leave the set?', confirmLabel: 'Leave' };

function LightApp({ children }) {
  return (
    <SettingsProvider initialSettings={parseSettings({ appearance: 'light' })}>
      <FeedbackProvider>{children}</FeedbackProvider>
    </SettingsProvider>
  );
}

function useNightFeedback({ isOnStage }) {
  useStageFeedback(NIGHT_COLORS, isOnStage);
  return useFeedback();
}

function renderOnStage() {
  const initialProps = { isOnStage: true };
  const { result, rerender } = renderHook(useNightFeedback, { wrapper: LightApp, initialProps });
  return { ...result.current, leaveStage: () => rerender({ isOnStage: false }) };
}

test('draws a message in the colours of the stage', () => {
  const { showMessage } = renderOnStage();
  act(() => showMessage({ text: 'Saved' }));
  expect(screen.getByText('Saved')).toHaveStyle({ color: NIGHT_COLORS.primaryTextColor });
});

test("returns a message to the app's colours off the stage", () => {
  const { showMessage, leaveStage } = renderOnStage();
  act(() => showMessage({ text: 'Saved' }));
  leaveStage();
  expect(screen.getByText('Saved')).toHaveStyle({ color: APPEARANCES.light.primaryTextColor });
});

test('draws a dialog in the colours of the stage', async () => {
  const { requestConfirmation } = renderOnStage();
  requestConfirmation(CONFIRMATION);
  expect(await screen.findByText(CONFIRMATION.title)).toHaveStyle({
    color: NIGHT_COLORS.primaryTextColor,
  });
});

test("keeps a dialog's buttons from taking the pedal's focus on stage", async () => {
  const { requestConfirmation } = renderOnStage();
  requestConfirmation(CONFIRMATION);
  expect(await screen.findByRole('button', { name: 'Leave' })).toHaveProp('focusable', false);
});
