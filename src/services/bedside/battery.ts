import { BatteryState, getPowerStateAsync } from 'expo-battery';
import type { Battery } from '../../../domain/model/bedsideDevice';

/** Null where the platform does not report it, as in Safari and Firefox. Never rejects. */
export async function readBattery(): Promise<Battery | null> {
  try {
    const { batteryLevel, batteryState } = await getPowerStateAsync();
    if (batteryLevel < 0) return null;
    const isCharging = [BatteryState.CHARGING, BatteryState.FULL].includes(batteryState);
    return { percent: Math.round(batteryLevel * 100), isCharging };
  } catch (error) {
    console.warn('Reading the battery state failed', error);
    return null;
  }
}
