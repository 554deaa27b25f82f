import assert from 'node:assert/strict';

import { XML } from 'expo/config-plugins';

import { getAndroidSourcePath, readAndroidApplication } from './support/androidProject';

const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

type Rule = { $: { domain: string; path: string } };
type RuleSection = { include?: Rule[]; exclude?: Rule[] };
type DataExtractionRules = { 'cloud-backup'?: RuleSection[]; 'device-transfer'?: RuleSection[] };

function coversDomain(rules: Rule[] | undefined, domain: string): boolean {
  return rules?.some((rule) => rule.$.domain === domain && rule.$.path === '.') ?? false;
}

export async function checkAndroidBackup(buildDirectory: string): Promise<void> {
  const { $: attributes } = await readAndroidApplication(buildDirectory);
  assert.equal(attributes['android:allowBackup'], 'false', 'android:allowBackup must be false.');
  assert.equal(
    attributes['android:dataExtractionRules'],
    '@xml/data_extraction_rules',
    'android:dataExtractionRules must be @xml/data_extraction_rules.',
  );

  const rulesPath = getAndroidSourcePath(buildDirectory, 'res/xml/data_extraction_rules.xml');
  const rulesXml = await XML.readXMLAsync({ path: rulesPath });
  const rules = rulesXml['data-extraction-rules'] as DataExtractionRules;
  const cloudBackup = rules['cloud-backup']?.[0];
  const deviceTransfer = rules['device-transfer']?.[0];

  for (const domain of STORAGE_DOMAINS) {
    assert.ok(coversDomain(cloudBackup?.exclude, domain), `cloud-backup must exclude ${domain}.`);
  }
  assert.ok(
    coversDomain(deviceTransfer?.include, 'database'),
    'device-transfer must include database.',
  );
}
