import { PROJECT_ID } from '../../dev/stack/addresses';

/** Scans every document of the Firestore emulator and returns those whose path or data has `text`. */
export async function findDocumentPaths(text) {
  const response = await fetch(
    `http://${process.env.FIRESTORE_EMULATOR_HOST}/v1/projects/${PROJECT_ID}/databases/(default)/documents:runQuery`,
    {
      method: 'POST',
      // The emulator's documented credential for administrative access.
      headers: { authorization: 'Bearer owner' },
      body: JSON.stringify({ structuredQuery: { from: [{ allDescendants: true }] } }),
    },
  );
  const results = await response.json();
  return results
    .filter(({ document = {} }) => JSON.stringify(document).includes(text))
    .map(({ document }) => document.name);
}
