interface Named {
  name: string;
}

/** Names are compared ignoring case and outer spaces. */
export function findByName<Row extends Named>(rows: Row[], name: string): Row | undefined {
  return rows.find((row) => row.name.toLowerCase() === name.trim().toLowerCase());
}

export function sortByName<Row extends Named>(rows: Row[]): Row[] {
  return [...rows].sort((first, second) => first.name.localeCompare(second.name, 'it'));
}
