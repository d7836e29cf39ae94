export function startAlerts(): () => void {
  return () => undefined;
}
