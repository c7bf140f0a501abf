import { screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { HARBOUR_ROUTES } from '../../testing/browserActions';
import { openAddress, renderApp, triggerEvent } from '../../testing/renderApp';

test.each([
  [120, 'High tide at six.'],
  [30, 'Boats leave hourly.'],
])('an edge swipe of %i points ends on "%s"', async (translationX, expectedText) => {
  await renderApp({ routes: HARBOUR_ROUTES });
  await openAddress('harbour.example');
  await openAddress('harbour.example/ferries');

  await triggerEvent(() =>
    fireGestureHandler(getByGestureTestId('edgeSwipeBack'), [
      { state: State.ACTIVE },
      { state: State.END, translationX },
    ]),
  );

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
