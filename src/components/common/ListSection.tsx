import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme';
import { AppText } from './AppText';
import { Card } from './Card';

interface ListSectionProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

export function ListDivider() {
  return <View style={useStyles().divider} />;
}

export function SectionTitle({ title }: { title: string }) {
  return (
    <AppText role="heading" variant="secondaryStrong" tone="muted" style={useStyles().title}>
      {title}
    </AppText>
  );
}

/** Groups rows in one card, with a divider between each two. */
export function ListSection({ title, footnote, children }: ListSectionProps) {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.section}>
      {title && <SectionTitle title={title} />}
      <Card padded={false}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <ListDivider />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footnote && (
        <AppText variant="secondary" tone="muted" style={styles.footnote}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, sizes }) => ({
  section: { gap: spacing.sm },
  title: { marginTop: spacing.sm, paddingHorizontal: spacing.xs },
  footnote: { paddingHorizontal: spacing.xs },
  divider: {
    height: sizes.border,
    marginHorizontal: spacing.lg,
    backgroundColor: colors.neutral.tint,
  },
}));
