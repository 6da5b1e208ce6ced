/** Keeps an insert far below SQLite's 32,766 variables, and the time to build its SQL short. */
const CHUNK_ROW_COUNT = 200;

/** Splits `rows` into groups that one insert statement can take. No rows give no chunks. */
export function splitIntoChunks<Row>(rows: readonly Row[]): Row[][] {
  return Array.from({ length: Math.ceil(rows.length / CHUNK_ROW_COUNT) }, (_, chunkIndex) =>
    rows.slice(chunkIndex * CHUNK_ROW_COUNT, (chunkIndex + 1) * CHUNK_ROW_COUNT),
  );
}
