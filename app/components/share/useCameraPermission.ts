import {useCallback, useEffect, useState} from 'react';
import {selectIsForeground} from '../../../src/redux/deviceSlice';
import {useServices} from '../../providers/ServicesContext';
import {useAppSelector} from '../../providers/storeHooks';

/** Prompts once on mount, and notices a permission granted in the system settings. */
export function useCameraPermission() {
  const {filePicker, hasCameraPermission, openSystemSettings} = useServices();
  const isForeground = useAppSelector(selectIsForeground);
  const [status, setStatus] = useState<'pending' | 'granted' | 'denied'>(
    'pending',
  );

  useEffect(() => {
    filePicker.requestCameraPermission().then(
      isGranted => setStatus(isGranted ? 'granted' : 'denied'),
      () => setStatus('denied'),
    );
  }, [filePicker]);

  // Must not prompt: Android's prompt itself backgrounds the app, which would loop.
  const refreshStatus = useCallback(() => {
    if (hasCameraPermission()) {
      setStatus('granted');
    }
  }, [hasCameraPermission]);

  useEffect(() => {
    if (isForeground) {
      refreshStatus();
    }
  }, [isForeground, refreshStatus]);

  return {status, openSettings: () => openSystemSettings().then(refreshStatus)};
}
