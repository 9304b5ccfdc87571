import { render, screen, userEvent } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { InsetTurnZones } from '../InsetTurnZones';

const LANDSCAPE_INSETS = { top: 0, left: 47, right: 47, bottom: 21 };

function renderZones() {
  const onTurn = jest.fn();
  render(
    <SafeAreaInsetsContext.Provider value={LANDSCAPE_INSETS}>
      <InsetTurnZones onTurn={onTurn} />
    </SafeAreaInsetsContext.Provider>,
  );
  return onTurn;
}

const getZone = (testId) => screen.getByTestId(testId, { includeHiddenElements: true });

test.each([
  ['left-inset', -1],
  ['right-inset', 1],
])('a tap on %s turns in direction %i', async (testId, expectedDirection) => {
  const onTurn = renderZones();
  await userEvent.press(getZone(testId));
  expect(onTurn.mock.calls).toEqual([[expectedDirection]]);
});

test('a long press turns no page', async () => {
  const onTurn = renderZones();
  await userEvent.longPress(getZone('right-inset'), { duration: 600 });
  expect(onTurn).not.toHaveBeenCalled();
});
