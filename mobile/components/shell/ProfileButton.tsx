import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/tokens';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useStoreSelector } from '@/hooks/useSession';
import { createStyles } from '@/hooks/useTheme';
import { Touchable } from '../ui/Touchable';
import { Typography } from '../ui/Typography';

/** The user's initial, from their display name or else their e-mail address. */
export function ProfileButton(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const name = useStoreSelector(({ account }) => account.user.displayName || account.user.email);
  const [initial] = name.toUpperCase();
  return (
    <Touchable
      label={t('profile.title')}
      onPress={() => navigation.navigate('Profile')}
      style={styles.avatar}
    >
      <Typography aria-hidden variant="heading" color="onHero" allowFontScaling={false}>
        {initial}
      </Typography>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  avatar: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.onHero,
    backgroundColor: colors.heroTile,
  },
}));
