export function startConnectionMonitor(): () => void {
  return () => undefined;
}
