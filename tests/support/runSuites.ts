import { readdir } from 'node:fs/promises';

/**
 * Runs each `NAME<suffix>` module of `directoryUrl`, or those in `names`, and prints its rows. A
 * module's default export returns rows of `{ measure, result, target?, isMet? }`.
 */
export async function runSuites({ directoryUrl, suffix, names, argument }) {
  const fileNames = (await readdir(directoryUrl)).filter((fileName) => fileName.endsWith(suffix));
  for (const fileName of names.length > 0 ? names.map((name) => name + suffix) : fileNames) {
    const { default: runSuite } = await import(new URL(fileName, directoryUrl).href);
    const rows = await runSuite(argument);
    console.log(
      `\n## ${fileName.replace(suffix, '')}\n\n| Measure | Result | Target |\n| --- | --- | --- |`,
    );
    for (const { measure, result, target, isMet } of rows) {
      const verdict = target ? `${target}: ${isMet ? 'met' : 'MISSED'}` : '';
      console.log(`| ${measure} | ${result} | ${verdict} |`);
    }
  }
}
