/** The cells of a table's row. A bar with a backslash before it is part of its cell. */
export function cellsOf(row: string): string[] {
  const cells = row.trim().split(/(?<!\\)\|/);
  return cells.slice(cells[0] ? 0 : 1, cells.at(-1) ? undefined : -1).map((cell) => cell.trim());
}

export const cellsAsLine = (cells: string[]): string => cells.filter(Boolean).join(' · ');

export const rowAsLine = (row: string): string => cellsAsLine(cellsOf(row));
