import { useEffect } from 'react';
import { getSearchTexts } from './searchRows';

const PARTITIONS_PER_STEP = 16;

/** Computes the search text of `partitions` in short steps, so that no keystroke has to compute all of it. */
export function useSearchPreparation(partitions) {
  useEffect(() => {
    let stepTimer;
    function scheduleStep(start) {
      if (start >= partitions.length) return;
      stepTimer = setTimeout(() => {
        partitions.slice(start, start + PARTITIONS_PER_STEP).forEach(getSearchTexts);
        scheduleStep(start + PARTITIONS_PER_STEP);
      });
    }
    scheduleStep(0);
    return () => clearTimeout(stepTimer);
  }, [partitions]);
}
