import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import PagerView from 'react-native-pager-view';

import { useReduceMotion } from '../hooks/useReduceMotion';

/** The `Pager` adapter: shows the child at `pageIndex`, and reports swipes. */
export default function NativePager({ pageIndex, onPageIndexChange, children }) {
  const pagerRef = useRef(null);
  const nativePageIndexRef = useRef(0);
  const shouldReduceMotion = useReduceMotion();

  useEffect(() => {
    if (pageIndex === nativePageIndexRef.current) return;
    if (shouldReduceMotion) pagerRef.current.setPageWithoutAnimation(pageIndex);
    else pagerRef.current.setPage(pageIndex);
  }, [pageIndex, shouldReduceMotion]);

  function handlePageSelected({ nativeEvent: { position } }) {
    nativePageIndexRef.current = position;
    onPageIndexChange(position);
  }

  return (
    <PagerView ref={pagerRef} onPageSelected={handlePageSelected} style={styles.pager}>
      {children}
    </PagerView>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1 },
});
