import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, useLayoutSize } from '../../theme';
import { Columns } from '../admin/Columns';

interface ImportColumnsProps {
  source: ReactNode;
  mapping: ReactNode;
  preview: ReactNode;
}

/** In one column the preview precedes the mapping, so that problems are seen without scrolling. */
export function ImportColumns({ source, mapping, preview }: ImportColumnsProps) {
  const styles = useStyles();
  const isDesktop = useLayoutSize() === 'desktop';
  return (
    <Columns>
      <View style={styles.stack}>
        {source}
        {isDesktop && mapping}
      </View>
      <View style={styles.stack}>
        {preview}
        {!isDesktop && mapping}
      </View>
    </Columns>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({ stack: { gap: spacing.lg } }));
