import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_COLUMN, RADIUS, ROW_GAP, SPACING } from '@/constants/tokens';
import type { Hideable } from '@/hooks/forms/useSheetForm';
import { useCloseSheet } from '@/hooks/useOverlays';
import { useSheetSlide } from '@/hooks/useSheetSlide';
import { createStyles } from '@/hooks/useTheme';
import type { SubjectIconName } from '@/lib/icons';
import { KeyboardAvoidingFrame } from '../keyboard/KeyboardAvoidingFrame';
import { ModalLayer } from '../overlays/Layers';
import { Gradient } from '../ui/Gradient';
import { SubjectIcon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { RoundButton } from '../ui/RoundButton';
import { Typography } from '../ui/Typography';
import { HideableView } from './HideableView';

export interface SheetFrameProps {
  title: string;
  icon: SubjectIconName;
  children: ReactNode;
  /** Stays visible above the keyboard. */
  footer?: ReactNode;
  ref?: Ref<Hideable>;
}

export function Sheet({ title, icon, children, footer, ref }: SheetFrameProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const closeSheet = useCloseSheet();
  const { translateY, dragHandlers } = useSheetSlide(closeSheet);

  return (
    <ModalLayer label={title} onRequestClose={closeSheet}>
      <HideableView ref={ref}>
        <KeyboardAvoidingFrame style={styles.scrim}>
          <View
            onStartShouldSetResponder={() => true}
            onResponderRelease={closeSheet}
            style={[styles.dismissArea, { minHeight: top + SPACING.lg }]}
          />
          <Animated.View style={[styles.sheet, { paddingBottom: bottom, transform: [{ translateY }] }]}>
            <View {...dragHandlers}>
              <Gradient style={styles.head}>
                <View style={styles.handle} />
                <Row gap={ROW_GAP}>
                  <SubjectIcon name={icon} size={26} color="onHero" />
                  <Column isFlexible>
                    <Typography
                      role="heading"
                      variant="heading"
                      color="onHero"
                      numberOfLines={2}
                      selectable={false}
                    >
                      {title}
                    </Typography>
                  </Column>
                  <RoundButton variant="hero" icon="close" label={t('actions.close')} onPress={closeSheet} />
                </Row>
              </Gradient>
            </View>
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
            {footer ? <View style={styles.footer}>{footer}</View> : null}
          </Animated.View>
        </KeyboardAvoidingFrame>
      </HideableView>
    </ModalLayer>
  );
}

const useStyles = createStyles(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  dismissArea: { flexGrow: 1 },
  sheet: {
    ...CONTENT_COLUMN,
    flexShrink: 1,
    maxHeight: '92%',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  head: { gap: SPACING.xs, paddingHorizontal: SPACING.md, paddingTop: SPACING.sm, paddingBottom: ROW_GAP },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.heroLine,
  },
  content: { gap: SPACING.md, padding: SPACING.md },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: ROW_GAP,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
