import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView, PointerType, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { FeedbackProvider } from '../src/components/feedback/FeedbackProvider';
import { SettingsProvider } from '../src/contexts/SettingsContext';
import { StorageProvider } from '../src/contexts/StorageContext';
import { EMPTY_MARKS } from '../src/lib/annotations/marks';
import { composePage } from '../src/lib/pages/composePage';
import { parseSettings } from '../src/lib/settings';
import { MarkupControls } from '../src/screens/viewer/markup/MarkupControls';
import { MarkupOverlay } from '../src/screens/viewer/markup/MarkupOverlay';
import { useMarkup } from '../src/screens/viewer/markup/useMarkup';
import { createScore } from '../src/services/scores';
import { selectMarks } from '../src/storage/marks';
import { createTestStorage } from './createTestStorage';
import { PDF_PAGE } from './markFixtures';

// At a scale of 1, view points are page units. The height is that of a grey test image.
const PAGE = { ...PDF_PAGE, height: 1600 };

function AnnotatedPage({ score, capturedImage }) {
  const [marks, setMarks] = useState(EMPTY_MARKS);
  const [composedPage, setComposedPage] = useState(null);
  const [isActive, setIsActive] = useState(true);
  const onMarksChange = (scoreId, newMarks) => setMarks(newMarks);
  const markup = useMarkup({ score, marks, onMarksChange, isActive });

  useEffect(() => {
    composePage(PAGE, { score, marks }).then(setComposedPage);
  }, [score, marks]);

  return (
    composedPage && (
      <>
        <MarkupOverlay
          markup={markup}
          composedPage={composedPage}
          scale={1}
          simultaneousGestures={[]}
          capturePixels={async () => capturedImage}
        />
        <MarkupControls markup={markup} onDone={() => setIsActive(false)} />
      </>
    )
  );
}

/**
 * Renders annotate mode over one PDF page of 1000 × 1600 units. `readMarks()` resolves to the stored marks.
 */
export async function renderMarkup({ settings, capturedImage = null } = {}) {
  const storage = await createTestStorage();
  const score = await createScore(storage.database, { type: 'pdf', title: 'Sonata' });
  render(
    <GestureHandlerRootView>
      <SettingsProvider initialSettings={parseSettings(settings)}>
        <StorageProvider storage={storage}>
          <FeedbackProvider>
            <AnnotatedPage score={score} capturedImage={capturedImage} />
          </FeedbackProvider>
        </StorageProvider>
      </SettingsProvider>
    </GestureHandlerRootView>,
  );
  await screen.findByTestId('markup-surface');
  return { storage, readMarks: () => selectMarks(storage.database, score.id) };
}

/** Runs `interact`, then waits for the renders and saves that it starts. */
function runInteraction(interact) {
  return act(async () => {
    interact();
    await new Promise((resolve) => setTimeout(resolve, 0));
  });
}

/** Presses the named controls in order, with no render between the presses. */
export function pressControl(...names) {
  return runInteraction(() =>
    names.forEach((name) => fireEvent.press(screen.getByLabelText(name))),
  );
}

/** Drags through `[x, y]` points. `fields` go on every event, and the drag ends in `endState`. */
export function dragPointer(
  points,
  { testId = 'markup-drag', endState = State.END, ...fields } = {},
) {
  const events = points.map(([x, y]) => ({
    x,
    y,
    absoluteY: y,
    pointerType: PointerType.TOUCH,
    ...fields,
  }));
  return runInteraction(() =>
    fireGestureHandler(getByGestureTestId(testId), [
      { ...events[0], state: State.BEGAN },
      ...events.map((event) => ({ ...event, state: State.ACTIVE })),
      { ...events.at(-1), state: endState },
    ]),
  );
}

export function tapPointer(point) {
  return dragPointer([point], { testId: 'markup-tap' });
}
