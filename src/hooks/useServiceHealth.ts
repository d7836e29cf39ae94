import { useStore } from 'zustand';
import { healthStore } from '../services/health/healthStore';

export const useServiceHealth = () => useStore(healthStore);
