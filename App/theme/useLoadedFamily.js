import { isLoaded, loadAsync } from 'expo-font';
import { useEffect, useState } from 'react';
import { getFontSources } from './fonts';

function isFamilyLoaded(familyId) {
  return Object.keys(getFontSources(familyId)).every((fontName) => isLoaded(fontName));
}

/** Loads a family on first use. Returns `familyId` once it can be drawn, and the previous family until then. */
export function useLoadedFamily(familyId) {
  const [lastLoadedFamilyId, setLastLoadedFamilyId] = useState(() =>
    isFamilyLoaded(familyId) ? familyId : 'system',
  );

  useEffect(() => {
    if (familyId === lastLoadedFamilyId) return undefined;
    let isCurrent = true;
    loadAsync(getFontSources(familyId)).then(
      () => isCurrent && setLastLoadedFamilyId(familyId),
      (error) => console.error(`load font for familyId=${familyId}:`, error),
    );
    return () => {
      isCurrent = false;
    };
  }, [familyId, lastLoadedFamilyId]);

  return isFamilyLoaded(familyId) ? familyId : lastLoadedFamilyId;
}
