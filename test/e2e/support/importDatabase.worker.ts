import initializeSqlite from '@sqlite.org/sqlite-wasm';

self.onmessage = async ({ data: databaseFile }) => {
  const sqlite = await initializeSqlite({
    locateFile: () => `${self.location.origin}/generated/sqlite3.wasm`,
  });
  const pool = await sqlite.installOpfsSAHPoolVfs({});
  await pool.importDb('/journal.db', new Uint8Array(await databaseFile.arrayBuffer()));
  pool.pauseVfs();
  self.postMessage(null);
};
