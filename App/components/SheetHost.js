import { PortalProvider } from '@gorhom/portal';
import { useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../services/ServicesContext';
import { OpenSheetContext, SheetContext } from './SheetContext';

/** Draws sheets above `children`, hides `children` from screen readers meanwhile, and returns focus afterwards. */
export function SheetHost({ children }) {
  const { screenReader } = useServices();
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const lastPressedRef = useRef(null);
  const hasOpenSheet = openSheetCount > 0;

  const sheetHost = useMemo(
    () => ({
      registerSheet() {
        setOpenSheetCount((count) => count + 1);
        return () => setOpenSheetCount((count) => count - 1);
      },
      setFocusOrigin(viewRef) {
        lastPressedRef.current = viewRef;
      },
    }),
    [],
  );

  useEffect(() => {
    if (!hasOpenSheet) return undefined;
    const originRef = lastPressedRef.current;
    return () => {
      if (originRef?.current) screenReader.focusView(originRef.current);
    };
  }, [hasOpenSheet, screenReader]);

  return (
    <SheetContext value={sheetHost}>
      <PortalProvider>
        <View aria-hidden={hasOpenSheet} collapsable={false} style={styles.content}>
          <OpenSheetContext value={hasOpenSheet}>{children}</OpenSheetContext>
        </View>
      </PortalProvider>
    </SheetContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
