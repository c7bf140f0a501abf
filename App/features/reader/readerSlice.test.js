import { releasePageViews } from '../tabs/pageViewThunks';
import { readerSlice, setWholePageShown } from './readerSlice';

test('drops the state of a page view that left the cache', () => {
  const actions = [
    setWholePageShown({ pageViewId: 'kept', isShown: true }),
    setWholePageShown({ pageViewId: 'evicted', isShown: true }),
    releasePageViews(['evicted']),
  ];

  const state = actions.reduce(readerSlice.reducer, {});

  expect(Object.keys(state)).toEqual(['kept']);
});
