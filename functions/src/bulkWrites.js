import { GrpcStatus } from 'firebase-admin/firestore';

export function deleteQueryResults(query) {
  return writeQueryResults(query, (writer, reference) => writer.delete(reference));
}

/** A document that is deleted between the query and its update stays deleted. */
export function updateQueryResults(query, fields) {
  return writeQueryResults(query, (writer, reference) =>
    writer.update(reference, fields).catch((error) => {
      if (error.code !== GrpcStatus.NOT_FOUND) {
        throw error;
      }
    }),
  );
}

async function writeQueryResults(query, writeDocument) {
  const { docs } = await query.select().get();
  // Throttling starts at 500 writes a second, which is too slow for a synchronous deletion.
  const writer = query.firestore.bulkWriter({ throttling: false });
  const writes = docs.map((snapshot) => writeDocument(writer, snapshot.ref));
  await Promise.all([...writes, writer.close()]);
}
