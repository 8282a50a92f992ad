import { buildPreview } from '../browser/buildPreview';
import { createTemplateDatabase } from '../server/testDatabases';

export default async function setUpAcceptanceTests() {
  await buildPreview();
  await createTemplateDatabase();
}
