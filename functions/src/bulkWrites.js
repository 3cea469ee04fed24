import { GrpcStatus } from 'firebase-admin/firestore';

export function deleteQueryResults(...queries) {
  return writeQueryResults(queries, (writer, reference) => writer.delete(reference));
}

/** A document that is deleted between the query and its update stays deleted. */
export function updateQueryResults(query, fields) {
  return writeQueryResults([query], (writer, reference) =>
    writer.update(reference, fields).catch((error) => {
      if (error.code !== GrpcStatus.NOT_FOUND) {
        throw error;
      }
    }),
  );
}

async function writeQueryResults(queries, writeDocument) {
  const querySnapshots = await Promise.all(queries.map((query) => query.select().get()));
  // Throttling starts at 500 writes a second, which is too slow for a synchronous deletion.
  const writer = queries[0].firestore.bulkWriter({ throttling: false });
  const writes = querySnapshots
    .flatMap(({ docs }) => docs)
    .map(({ ref }) => writeDocument(writer, ref));
  await Promise.all([...writes, writer.close()]);
}
