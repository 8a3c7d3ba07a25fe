import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_COLUMN, RADIUS, SPACING } from '@/constants/tokens';
import { createStyles } from '@/hooks/useTheme';
import type { MainTabDefinition } from '@/lib/features';
import { ControlIcon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { Typography } from '../ui/Typography';

interface TabBarProps {
  tabs: readonly MainTabDefinition[];
  activeIndex: number;
  onSelect: (name: string) => void;
}

export function TabBar({ tabs, activeIndex, onSelect }: TabBarProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {tabs.map(({ name, labelKey, icon, activeIcon, isRaised }, index) => {
          const isActive = index === activeIndex;
          const color = isActive ? 'accent' : 'tabIcon';
          const iconName = isActive ? activeIcon : icon;
          return (
            <Touchable
              key={name}
              role="tab"
              label={t(labelKey)}
              aria-selected={isActive}
              onPress={() => onSelect(name)}
              style={styles.tab}
            >
              {isRaised ? (
                <View style={styles.disc}>
                  <ControlIcon name={iconName} color="onBrand" size={24} />
                </View>
              ) : (
                <ControlIcon name={iconName} color={color} size={24} />
              )}
              <Typography
                variant="small"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
                style={[styles.label, isActive && styles.activeLabel]}
              >
                {t(labelKey)}
              </Typography>
              <View style={[styles.dot, isActive && styles.activeDot]} />
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  bar: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  tabs: { ...CONTENT_COLUMN, flexDirection: 'row', paddingHorizontal: SPACING.xs },
  tab: {
    flex: 1,
    height: 72,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.xxs,
    paddingBottom: SPACING.sm,
  },
  disc: {
    position: 'absolute',
    top: -24,
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 7,
    borderColor: colors.tint,
    backgroundColor: colors.brand,
  },
  // At 320 points the longest label is wider than its tab.
  label: { width: '115%', maxWidth: '115%', textAlign: 'center' },
  activeLabel: { fontWeight: '800' },
  dot: { width: 4, height: 4, borderRadius: RADIUS.pill },
  activeDot: { backgroundColor: colors.accent },
}));
