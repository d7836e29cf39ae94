interface CustomTokenPayload {
  uid: string;
  claims: Record<string, unknown>;
}

export function decodeCustomToken(customToken: string): CustomTokenPayload {
  const [, payload = ''] = customToken.split('.');
  return JSON.parse(Buffer.from(payload, 'base64url').toString()) as CustomTokenPayload;
}
