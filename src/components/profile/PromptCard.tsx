import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme';
import { AppText } from '../common/AppText';
import { Button, type ButtonProps } from '../common/Button';
import { Card } from '../common/Card';
import { IconCircle } from '../common/IconCircle';
import { IconRow } from '../common/IconRow';

interface PromptCardProps {
  icon: LucideIcon;
  title: string;
  message: string;
  answers: ButtonProps[];
}

/** A question that stays in the screen's content until it is answered, and so blocks nothing. */
export function PromptCard({ icon, title, message, answers }: PromptCardProps) {
  const styles = useStyles();
  return (
    <Card>
      <IconRow icon={<IconCircle icon={icon} />}>
        <AppText role="heading" variant="bodyStrong">
          {title}
        </AppText>
        <AppText variant="secondary" tone="muted">
          {message}
        </AppText>
      </IconRow>
      <View style={styles.answers}>
        {answers.map((answer) => (
          <Button key={answer.label} {...answer} style={styles.answer} />
        ))}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  answers: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  answer: { flexGrow: 1, flexShrink: 1 },
}));
