import assert from 'node:assert/strict';
import {readFile} from 'node:fs/promises';
import {after, test} from 'node:test';
import {assertRefused} from '../../test/server/assertRefused.js';
import {startServer} from '../../test/server/server.js';

const UPLOAD_KEY = Array(32).fill('AB').join(':');
const PLAY_KEY = Array(32).fill('CD').join(':');

const server = await startServer({
  settings: {APPLE_TEAM_ID: 'TEAM123456', ANDROID_CERT_FINGERPRINTS: `${UPLOAD_KEY}, ${PLAY_KEY.toLowerCase()}`},
});
after(server.stop);

async function findInProject(path, pattern) {
  return (await readFile(new URL(`../../${path}`, import.meta.url), 'utf8')).match(pattern)[1];
}

test("Apple's file names the team and the iOS project's bundle id", async () => {
  const bundleId = await findInProject('ios/Penlight.xcodeproj/project.pbxproj', /PRODUCT_BUNDLE_IDENTIFIER = (.+);/);
  const {body} = await server.get('/.well-known/apple-app-site-association');
  assert.deepEqual(body, {webcredentials: {apps: [`TEAM123456.${bundleId}`]}});
});

test("Google's file lends sign-ins to the Android project's id under each certificate", async () => {
  const applicationId = await findInProject('android/app/build.gradle', /applicationId "(.+)"/);
  const [{relation, target}] = (await server.get('/.well-known/assetlinks.json')).body;
  assert.ok(relation.includes('delegate_permission/common.get_login_creds'));
  assert.deepEqual(target, {
    namespace: 'android_app',
    package_name: applicationId,
    sha256_cert_fingerprints: [UPLOAD_KEY, PLAY_KEY],
  });
});

test('without its setting, each passkey route answers 503 and names it', async (context) => {
  const bare = await startServer({databaseUrl: server.databaseUrl});
  context.after(bare.stop);
  assertRefused(await bare.post('/auth/passkey/options'), 503, 'notConfigured', /PASSKEY_ORIGIN/);
  assertRefused(await bare.get('/.well-known/apple-app-site-association'), 503, 'notConfigured', /APPLE_TEAM_ID/);
  assertRefused(await bare.get('/.well-known/assetlinks.json'), 503, 'notConfigured', /ANDROID_CERT_FINGERPRINTS/);
});
