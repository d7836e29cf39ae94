import { useEffect, useEffectEvent } from 'react';
import { readLastHospitalCode } from '../services/accounts/accounts';

/** Calls `onRead` once, if this device has been used with a hospital before. */
export function useLastHospitalCode(onRead: (hospitalCode: string) => void): void {
  const reportCode = useEffectEvent(onRead);
  useEffect(() => {
    void readLastHospitalCode().then((code) => code !== '' && reportCode(code));
  }, []);
}
