const TABLE_PATTERN = /^\|.*(?:\n\|.*)*/gm;
const IMAGE_PATTERN = /!\[([^\]]*)\]\([^)]*\)/g;
const BLOCK_MARKER_PATTERN = /^\s*(?:#+|>|-) /;

export function terminateSentence(text: string): string {
  return /[.?!:]"?$/.test(text) ? text : `${text}.`;
}

export function removeListNumber(passage: string): string {
  return passage.replace(/^\d+\. /, '');
}

function splitCells(row: string): string[] {
  return row
    .split('|')
    .slice(1, -1)
    .map(cell => cell.trim());
}

/** Returns one line per body row of `table`, with each cell after its column heading. */
function flattenTable(table: string): string {
  const [headings = [], , ...rows] = table.split('\n').map(splitCells);
  const describeCell = (cell: string, columnIndex: number): string[] => {
    const heading = headings[columnIndex]?.replace(/([^?])$/, '$1:') ?? '';
    return cell === '' ? [] : [terminateSentence(`${heading} ${cell}`.trim())];
  };
  return rows.map(cells => cells.flatMap(describeCell).join(' ')).join('\n');
}

/** Returns each heading, paragraph, list item, figure and table row of a card as plain text. */
export function extractPassages(markdown: string): string[] {
  return markdown
    .replaceAll('*', '')
    .replace(IMAGE_PATTERN, 'Figure: $1')
    .replace(TABLE_PATTERN, flattenTable)
    .split('\n')
    .map(line => line.replace(BLOCK_MARKER_PATTERN, '').trim())
    .filter(line => line !== '')
    .map(terminateSentence);
}
