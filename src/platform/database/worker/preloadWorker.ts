/** A small script that the page runs first, so that SQLite compiles while the app's bundle loads. */
import { createSqliteWorker } from '../workerProtocol';

window.preloadedSqliteWorker = createSqliteWorker();
