import { generate } from 'selfsigned';

/** Returns a self-signed certificate for `hostname`. */
export async function createTlsCertificate(hostname = 'localhost') {
  const { private: key, cert } = await generate([{ name: 'commonName', value: hostname }], {
    keyType: 'ec',
    algorithm: 'sha256',
  });
  return { key, cert };
}
