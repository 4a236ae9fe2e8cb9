import { AppError } from '@shelfgrade/core/errors';

/** A file within the upload limit can inflate to gigabytes. */
const MAX_INFLATED_BYTES = 50_000_000;

function formatCell(cell: unknown): string {
  return cell instanceof Date ? cell.toISOString() : String(cell ?? '');
}

async function measureInflatedBytes(archive: Uint8Array): Promise<number> {
  const { unzipSync } = await import('fflate');
  let byteCount = 0;
  unzipSync(archive, {
    filter: ({ originalSize }) => {
      byteCount += originalSize;
      return false;
    },
  });
  return byteCount;
}

/** Returns the rows of each sheet of an XLSX file. */
export async function readWorkbookSheets(bytes: Uint8Array): Promise<string[][][]> {
  const { default: readWorkbook } = await import('read-excel-file/node');
  try {
    if ((await measureInflatedBytes(bytes)) <= MAX_INFLATED_BYTES) {
      const sheets = await readWorkbook(Buffer.from(bytes));
      return sheets.map(({ data }) => data.map((row) => row.map(formatCell)));
    }
  } catch (error) {
    throw new AppError('reviewFileDamaged', { format: 'XLSX' }, { cause: error });
  }
  throw new AppError('reviewWorkbookTooLarge');
}
