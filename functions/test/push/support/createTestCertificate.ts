import { execFileSync } from 'node:child_process';

/** Returns a new self-signed certificate for 127.0.0.1 and its private key, both in PEM. */
export function createTestCertificate() {
  const pem = execFileSync(
    'openssl',
    [
      ...['req', '-x509', '-newkey', 'rsa:2048', '-nodes', '-days', '1', '-keyout', '-'],
      ...['-subj', '/CN=localhost', '-addext', 'subjectAltName=IP:127.0.0.1,DNS:localhost'],
    ],
    { encoding: 'utf8', stdio: 'pipe' },
  );
  const certificateIndex = pem.indexOf('-----BEGIN CERTIFICATE-----');
  return { key: pem.slice(0, certificateIndex), cert: pem.slice(certificateIndex) };
}
