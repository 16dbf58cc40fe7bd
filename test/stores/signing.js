import {execFileSync} from 'node:child_process';
import {generateKeyPairSync, sign, verify, X509Certificate} from 'node:crypto';
import {mkdtempSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

// Apple's library looks for these two object identifiers.
const EXTENSIONS = {
  root: 'basicConstraints=critical,CA:TRUE',
  intermediate: 'basicConstraints=critical,CA:TRUE\n1.2.840.113635.100.6.2.1=ASN1:NULL',
  leaf: 'basicConstraints=critical,CA:FALSE\n1.2.840.113635.100.6.11.1=ASN1:NULL',
};

/** A private key in PEM, of type 'ec' or 'rsa'. */
export function createKey(type) {
  const {privateKey} = generateKeyPairSync(type, {namedCurve: 'P-256', modulusLength: 2048});
  return privateKey.export({type: 'pkcs8', format: 'pem'});
}

export function signJwt(header, payload, key) {
  const text = [header, payload].map((part) => Buffer.from(JSON.stringify(part)).toString('base64url')).join('.');
  return `${text}.${sign('sha256', Buffer.from(text), {key, dsaEncoding: 'ieee-p1363'}).toString('base64url')}`;
}

/** The payload, or null unless `key` signed it. */
export function readJwt(jwt, key) {
  const [header, payload, signature] = jwt.split('.');
  const text = Buffer.from(`${header}.${payload}`);
  const isSigned = verify('sha256', text, {key, dsaEncoding: 'ieee-p1363'}, Buffer.from(signature, 'base64url'));
  return isSigned ? JSON.parse(Buffer.from(payload, 'base64url')) : null;
}

function issueCertificate(folder, name, issuer) {
  const openssl = (command) => execFileSync('openssl', command.split(' '), {cwd: folder, stdio: 'pipe'});
  const signer = issuer ? `-CA ${issuer}.pem -CAkey ${issuer}.key -CAcreateserial` : `-signkey ${name}.key`;
  const key = createKey('ec');
  writeFileSync(join(folder, `${name}.key`), key);
  writeFileSync(join(folder, 'extensions'), EXTENSIONS[name]);
  openssl(`req -new -key ${name}.key -subj /CN=test-${name} -out request`);
  openssl(`x509 -req -in request -sha256 -days 3650 -extfile extensions ${signer} -out ${name}.pem`);
  return {key, certificate: new X509Certificate(readFileSync(join(folder, `${name}.pem`)))};
}

/** A new root, intermediate and leaf, shaped as Apple's are, and a way to sign with the leaf. */
export function createCertificateChain() {
  const folder = mkdtempSync(join(tmpdir(), 'penlight-chain-'));
  try {
    const root = issueCertificate(folder, 'root');
    const intermediate = issueCertificate(folder, 'intermediate', 'root');
    const leaf = issueCertificate(folder, 'leaf', 'intermediate');
    const x5c = [leaf, intermediate, root].map(({certificate}) => certificate.raw.toString('base64'));
    return {root: root.certificate.toString(), sign: (payload) => signJwt({alg: 'ES256', x5c}, payload, leaf.key)};
  } finally {
    rmSync(folder, {recursive: true});
  }
}
