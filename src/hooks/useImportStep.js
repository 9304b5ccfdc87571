import { CommonActions, useNavigation, useRoute } from '@react-navigation/native';

/**
 * Links a screen to the Import cards that opened it, through the route's `importStep`:
 * `{ routeKey, entryIds, hasOtherFiles }`. `finishImportStep(summary)` replaces their buttons
 * with `summary`, and does nothing on a screen that was opened another way.
 */
export function useImportStep() {
  const navigation = useNavigation();
  const importStep = useRoute().params?.importStep;

  function finishImportStep(summary) {
    if (!importStep) return;
    const finishedStep = { entryIds: importStep.entryIds, summary };
    navigation.dispatch({
      ...CommonActions.setParams({ finishedStep }),
      source: importStep.routeKey,
    });
  }

  return { importStep, finishImportStep };
}
