const fs = require('node:fs/promises');
const os = require('node:os');
const path = require('node:path');

const { compileModsAsync, XML } = require('expo/config-plugins');

const withHotspotCleartext = require('./with-hotspot-cleartext');

// An address that is reserved for documentation.
const host = '192.0.2.1';

let projectRoot;

const getSourcePath = (file) => path.join(projectRoot, 'android/app/src', file);

async function readPolicy(sourceSet) {
  const file = getSourcePath(`${sourceSet}/res/xml/network_security_config.xml`);
  return (await XML.readXMLAsync({ path: file }))['network-security-config'];
}

beforeAll(async () => {
  projectRoot = await fs.mkdtemp(path.join(os.tmpdir(), 'larum-plugin-'));
  await XML.writeXMLAsync({
    path: getSourcePath('main/AndroidManifest.xml'),
    xml: { manifest: { application: { $: { 'android:name': '.MainApplication' } } } },
  });
  const config = withHotspotCleartext({ name: 'Larum', slug: 'larum' }, { host });
  await compileModsAsync(config, { projectRoot, platforms: ['android'] });
});

afterAll(() => fs.rm(projectRoot, { recursive: true }));

it('permits cleartext to the host only in a release build', async () => {
  expect(await readPolicy('main')).toEqual({
    'base-config': [{ $: { cleartextTrafficPermitted: 'false' } }],
    'domain-config': [
      {
        $: { cleartextTrafficPermitted: 'true' },
        domain: [{ $: { includeSubdomains: 'false' }, _: host }],
      },
    ],
  });
});

it.each(['debug', 'debugOptimized'])('permits all cleartext in a %s build', async (sourceSet) => {
  expect(await readPolicy(sourceSet)).toEqual({
    'base-config': [{ $: { cleartextTrafficPermitted: 'true' } }],
  });
});

it('references the policy in the manifest', async () => {
  expect(await fs.readFile(getSourcePath('main/AndroidManifest.xml'), 'utf8')).toContain(
    'android:networkSecurityConfig="@xml/network_security_config"',
  );
});
