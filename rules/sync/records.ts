/** Applies `transform` to each value, and omits the keys for which it returns null. */
export function mapRecords<Input, Output>(
  records: Record<string, Input>,
  transform: (record: Input, id: string) => Output | null,
): Record<string, Output> {
  const mapped: Record<string, Output> = {};
  for (const [id, record] of Object.entries(records)) {
    const result = transform(record, id);
    if (result !== null) mapped[id] = result;
  }
  return mapped;
}
