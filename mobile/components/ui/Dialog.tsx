import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { RADIUS, ROW_GAP, SPACING } from '@/constants/tokens';
import { createStyles } from '@/hooks/useTheme';
import { Button } from './Button';
import { Column, Row } from './Layout';

interface DialogProps {
  confirmLabel: string;
  isDestructive?: boolean;
  onAnswer: (isConfirmed: boolean) => void;
  children: ReactNode;
}

export function Dialog({ confirmLabel, isDestructive, onAnswer, children }: DialogProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <ScrollView
      style={styles.scrim}
      contentContainerStyle={styles.scrimContent}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
    >
      <View style={styles.card}>
        <Column align="center">{children}</Column>
        <Row gap={ROW_GAP}>
          <Button variant="neutral" label={t('actions.cancel')} onPress={() => onAnswer(false)} isFlexible />
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => onAnswer(true)}
            isFlexible
          />
        </Row>
      </View>
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  scrim: { backgroundColor: colors.scrim },
  scrimContent: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.md },
  card: {
    width: '100%',
    maxWidth: 380,
    gap: SPACING.lg,
    padding: SPACING.lg,
    borderRadius: RADIUS.xl,
    backgroundColor: colors.surface,
  },
}));
