import { useIsFocused } from '@react-navigation/native';
import { useCameraPermissions } from 'expo-camera';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, Linking } from 'react-native';
import { EmptyNotice } from '../ui/EmptyNotice';
import { Viewfinder } from './Viewfinder';

/** Asks for camera permission before it starts the camera. */
export function CodeScanner({ onScanned }: { onScanned: (text: string) => void }): ReactNode {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const [permission, requestPermission, refreshPermission] = useCameraPermissions();

  // The user can grant access in Settings while the app is in the background.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void refreshPermission();
    });
    return () => subscription.remove();
  }, [refreshPermission]);

  if (!permission || !isFocused) return null;
  if (permission.granted) return <Viewfinder onScanned={onScanned} />;
  const state = permission.status === 'denied' ? 'denied' : 'undetermined';
  return (
    <EmptyNotice
      icon={state === 'denied' ? 'camera-off' : 'barcode-scan'}
      title={t(`drugs.camera.${state}.title`)}
      message={t(`drugs.camera.${state}.message`)}
      action={
        permission.canAskAgain
          ? { label: t('drugs.camera.allow'), onPress: () => void requestPermission() }
          : { label: t('drugs.camera.openSettings'), onPress: () => void Linking.openSettings() }
      }
    />
  );
}
