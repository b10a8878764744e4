import {useEffect, useRef, useState} from 'react';
import type {Claim} from '../../../src/claims/claim';
import type {LatLng} from '../../../src/geo/types';
import {
  startClaimDownload,
  startRouteDownload,
} from '../../../src/redux/packDownloads';
import {selectSettings, updateSettings} from '../../../src/redux/settingsSlice';
import {useServices} from '../../providers/ServicesContext';
import {useAppDispatch, useAppSelector} from '../../providers/storeHooks';

type Step = 'idle' | 'consent' | 'routing' | 'tooLong' | 'failed';

export type RouteDownload = ReturnType<typeof useRouteDownload>;

/** The steps from Start until the packs are queued. Closing the sheet cancels them. */
export function useRouteDownload(claim: Claim, isSheetOpen: boolean) {
  const dispatch = useAppDispatch();
  const {router} = useServices();
  const {isRouteServerAllowed} = useAppSelector(selectSettings);
  const [step, setStep] = useState<Step>('idle');
  const controllerRef = useRef<AbortController>(null);
  const needsConsent = router !== null && !isRouteServerAllowed;

  useEffect(() => () => controllerRef.current?.abort(), [isSheetOpen]);

  /** Preferring the road gives consent to contact the route server. */
  async function downloadRoute(origin: LatLng, isRoadPreferred: boolean) {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const {signal} = controllerRef.current;
    setStep('routing');
    try {
      if (isRoadPreferred && needsConsent) {
        await dispatch(updateSettings({isRouteServerAllowed: true}));
      }
      const result = await dispatch(
        startRouteDownload({claim, origin, isRoadPreferred, signal}),
      );
      setStep(result === 'tooLong' ? 'tooLong' : 'idle');
    } catch {
      setStep('failed');
    }
  }

  async function startDownload(origin: LatLng) {
    if (needsConsent) {
      setStep('consent');
    } else {
      await downloadRoute(origin, true);
    }
  }

  async function downloadClaimOnly() {
    setStep('idle');
    await dispatch(startClaimDownload(claim)).catch(() => setStep('failed'));
  }

  return {
    step,
    startDownload,
    downloadRoute,
    downloadClaimOnly,
    cancelRouting: () => controllerRef.current?.abort(),
  };
}
