import { memo, type ReactNode } from 'react';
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

interface TabButtonProps extends Pick<TabBarProps, 'onSelect'> {
  tab: MainTabDefinition;
  isActive: boolean;
}

const TabButton = memo(function TabButton({ tab, isActive, onSelect }: TabButtonProps): ReactNode {
  const { name, labelKey, icon, activeIcon, isRaised } = tab;
  const styles = useStyles();
  const label = useTranslation().t(labelKey);
  const color = isActive ? 'accent' : 'tabIcon';
  const iconName = isActive ? activeIcon : icon;
  return (
    <Touchable
      role="tab"
      label={label}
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
        {label}
      </Typography>
      <View style={[styles.dot, isActive && styles.activeDot]} />
    </Touchable>
  );
});

export function TabBar({ tabs, activeIndex, onSelect }: TabBarProps): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {tabs.map((tab, index) => (
          <TabButton key={tab.name} tab={tab} isActive={index === activeIndex} onSelect={onSelect} />
        ))}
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
