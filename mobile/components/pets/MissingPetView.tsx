import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useArePetsLoading } from '@/hooks/pets/usePetActions';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { EmptyNotice } from '../ui/EmptyNotice';
import { LoadingRows } from '../ui/LoadingRows';
import { PageScroll, StackPage } from '../ui/Page';

export function MissingPetView(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isLoading = useArePetsLoading();
  return (
    <StackPage title={t('labels.pet')}>
      <PageScroll>
        {isLoading ? (
          <LoadingRows />
        ) : (
          <EmptyNotice
            icon="paw-off"
            title={t('pets.missingTitle')}
            message={t('pets.missingMessage')}
            action={{ label: t('pets.goHome'), onPress: () => navigation.goBack() }}
          />
        )}
      </PageScroll>
    </StackPage>
  );
}
