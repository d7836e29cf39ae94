/** `getHospitalPath(id, 'calls', callId)` is `hospitals/{id}/calls/{callId}`. */
export function getHospitalPath(hospitalId: string, ...segments: string[]): string {
  return ['hospitals', hospitalId, ...segments].join('/');
}
