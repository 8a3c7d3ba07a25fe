import { useIsFocused } from '@react-navigation/native';
import { useCameraPermissions } from 'expo-camera';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, Linking } from 'react-native';
import { EmptyNotice } from '../ui/EmptyNotice';
import { Viewfinder, type ScannerProps } from './Viewfinder';

/** Asks for camera permission before it starts the camera. */
export function CodeScanner({ subject, onScanned }: ScannerProps): ReactNode {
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
  if (permission.granted) return <Viewfinder subject={subject} onScanned={onScanned} />;
  const isDenied = permission.status === 'denied';
  return (
    <EmptyNotice
      icon={isDenied ? 'camera-off' : 'barcode-scan'}
      title={t(isDenied ? 'scanner.deniedTitle' : `scanner.${subject}.title`)}
      message={t(isDenied ? 'scanner.deniedMessage' : 'scanner.reason')}
      action={
        permission.canAskAgain
          ? { label: t('scanner.allow'), onPress: () => void requestPermission() }
          : { label: t('scanner.openSettings'), onPress: () => void Linking.openSettings() }
      }
    />
  );
}
